import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText, type AppTextProps } from './AppText';

/** Text that a screen reader speaks when it appears or changes. */
export function AnnouncedText(textProps: AppTextProps & { children: string }): ReactElement {
  useAnnouncement(textProps.children);
  return (
    <View aria-live="polite">
      <AppText {...textProps} />
    </View>
  );
}
