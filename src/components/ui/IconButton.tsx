import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  isOverPhoto?: boolean;
};

export function IconButton({
  icon,
  label,
  isOverPhoto = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isOverPhoto && styles.overPhoto, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={isOverPhoto ? 'onDark' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceStrong,
  },
  overPhoto: { backgroundColor: colors.viewerControl },
}));
