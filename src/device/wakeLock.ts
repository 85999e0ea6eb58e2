import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/types/system';

const KEEP_AWAKE_TAG = 'scan';

export const deviceWakeLock: WakeLock = {
  acquire: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  release: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};
