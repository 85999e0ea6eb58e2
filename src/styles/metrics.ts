export const GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 56;
const MAX_CONTENT_WIDTH = 640;

export const RADII = { thumbnail: 16, banner: 24, card: 32, pill: 28 };

/** From this width, Photo detail is shown beside the results. */
export const SPLIT_VIEW_MIN_WIDTH = 900;
/** Below this height, as on a phone in landscape, headers and bars are compact. */
export const REGULAR_MIN_HEIGHT = 500;

/** Centres a screen's content on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const;

export const LIST_ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: 52,
  paddingVertical: 12,
} as const;
