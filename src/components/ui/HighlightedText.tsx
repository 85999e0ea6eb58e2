import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from '@/styles/theme';
import { FONT_FAMILIES } from '@/styles/typography';
import type { Snippet } from '@/types/search';
import { splitIntoSegments } from '@/utils/textSegments';

import { AppText, type AppTextProps } from './AppText';

type HighlightedTextProps = Omit<AppTextProps, 'children'> & { snippet: Snippet };

export function HighlightedText({ snippet, ...textProps }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {splitIntoSegments(snippet.text, snippet.highlights).map((segment, index) =>
        segment.isHighlighted ? (
          <Text key={index} testID="highlight" style={styles.highlight}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  highlight: {
    fontFamily: FONT_FAMILIES.bold,
    color: colors.onHighlight,
    backgroundColor: colors.highlight,
    borderRadius: 3,
  },
}));
