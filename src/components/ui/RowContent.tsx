import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/styles/colors';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

export type RowContentProps = {
  icon?: IconName;
  iconBackground?: ColorName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
};

/** The icon, title and subtitle of a row or banner. It fills the free width of its parent. */
export function RowContent({
  icon,
  iconBackground = 'surface',
  title,
  subtitle,
  isDestructive = false,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.content}>
      {icon && (
        <IconBadge
          icon={icon}
          background={iconBackground}
          color={isDestructive ? 'danger' : 'accent'}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 1 },
});
