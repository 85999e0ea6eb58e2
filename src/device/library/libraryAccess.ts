import type { PermissionResponse } from 'expo-media-library';

import type { LibraryAccess } from '@/types/photoLibrary';

/**
 * A first denial on Android is `denied`, although the system would show its prompt once more.
 * expo-media-library reports `undetermined` whenever the permissions in its request disagree, so
 * that status is also a denial once the prompt was shown or can no longer be shown.
 */
export function toLibraryAccess(response: PermissionResponse, wasPrompted: boolean): LibraryAccess {
  if (response.accessPrivileges === 'limited') return 'limited';
  if (response.granted) return 'full';
  const isDenied = response.status === 'denied' || !response.canAskAgain || wasPrompted;
  return isDenied ? 'denied' : 'undetermined';
}
