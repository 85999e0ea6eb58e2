import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ToolbarButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  color?: ColorName;
  iconColor?: ColorName;
};

export function ToolbarButton({
  icon,
  label,
  color = 'text',
  iconColor = color,
  style,
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} color={iconColor} size={24} />
      <AppText variant="toolbarLabel" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    minWidth: MIN_TOUCH_SIZE + 4,
    paddingHorizontal: 2,
    paddingVertical: 8,
  },
});
