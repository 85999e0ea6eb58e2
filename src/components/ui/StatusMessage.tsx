import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLayout } from '@/hooks/useAppLayout';

import { AnnouncedText } from './AnnouncedText';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

type StatusMessageProps = {
  icon: IconName;
  title: string;
  description?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** An empty or error state, centred in the free space. */
export function StatusMessage({
  icon,
  title,
  description,
  children,
}: StatusMessageProps): ReactElement {
  const { isCompactHeight } = useAppLayout();
  return (
    <View style={styles.message}>
      {!isCompactHeight && <IconBadge icon={icon} background="accentContainer" isLarge />}
      <View style={styles.texts}>
        <AnnouncedText role="heading" variant="sheetTitle" isCentered>
          {title}
        </AnnouncedText>
        {description !== undefined && (
          <AppText variant="body" color="textSecondary" isCentered>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingVertical: 28,
  },
  texts: { gap: 8, maxWidth: 400 },
});
