import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { createStylesHook } from '@/styles/theme';
import { FONT_FAMILIES } from '@/styles/typography';
import type { GuideBlock, GuideSpan } from '@/utils/guideMarkdown';

type GuideBlockViewProps = { block: GuideBlock; onRunExample: (query: string) => void };

function GuideText({ spans }: { spans: GuideSpan[] }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="body" color="textSecondary" style={styles.text}>
      {spans.map((span, index) => (
        <Text key={index} style={span.isBold && styles.boldText}>
          {span.text}
        </Text>
      ))}
    </AppText>
  );
}

export function GuideBlockView({ block, onRunExample }: GuideBlockViewProps): ReactElement {
  const styles = useStyles();
  switch (block.type) {
    case 'heading':
      return (
        <AppText role="heading" variant="sheetTitle" style={styles.heading}>
          {block.text}
        </AppText>
      );
    case 'paragraph':
      return <GuideText spans={block.spans} />;
    case 'listItem':
      return (
        <View accessible style={styles.listItem}>
          <AppText variant="body" color="accent">
            {block.marker}
          </AppText>
          <GuideText spans={block.spans} />
        </View>
      );
    case 'example':
      return (
        <NoticeBanner
          icon="magnify"
          title={block.query}
          subtitle={block.description}
          onPress={() => onRunExample(block.query)}
        />
      );
  }
}

const useStyles = createStylesHook((colors) => ({
  heading: { marginTop: 16 },
  listItem: { flexDirection: 'row', gap: 10 },
  text: { flexShrink: 1 },
  boldText: { fontFamily: FONT_FAMILIES.bold, color: colors.text },
}));
