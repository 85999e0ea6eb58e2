import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/styles/colors';
import { useColors } from '@/styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_SOURCES = MaterialCommunityIcons.font;

type IconProps = { name: IconName; color?: ColorName; size?: number };

/** A decorative glyph. The control around it carries the accessible name. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
