import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { useServices } from '@/hooks/appContext';
import { useAppLayout } from '@/hooks/useAppLayout';
import { useRunWithToast } from '@/hooks/useRunWithToast';
import { createStylesHook } from '@/styles/theme';

import { ReceiptIllustration } from './ReceiptIllustration';

const HEADLINE = 'Find any photo by a word in it';
const HIGHLIGHTED_WORD = 'word';
/** Below this height the illustration would push the explanation off the screen. */
const ILLUSTRATION_MIN_HEIGHT = 620;

export function Onboarding(): ReactElement {
  const styles = useStyles();
  const { height } = useAppLayout();
  const { library } = useServices();
  const runWithToast = useRunWithToast();

  function requestAccess(): Promise<void> {
    return runWithToast(() => library.requestAccess(), {
      failure: 'Photo access could not be requested. Try again.',
    });
  }

  return (
    <Page footer={<Button label="Allow photo access" onPress={requestAccess} />}>
      <View style={styles.content}>
        {height >= ILLUSTRATION_MIN_HEIGHT && <ReceiptIllustration />}
        {/* One view per word, because nested text cannot have rounded corners on a phone. */}
        <View accessible role="heading" aria-label={HEADLINE} style={styles.headline}>
          {HEADLINE.split(' ').map((word) => (
            <AppText
              key={word}
              variant="display"
              style={word === HIGHLIGHTED_WORD && styles.highlightedWord}
            >
              {word}
            </AppText>
          ))}
        </View>
        <AppText variant="body" color="textSecondary">
          Receipts, signs, slides, screenshots. The text is read on this device and stays here.
        </AppText>
      </View>
    </Page>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingTop: 16 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 12 },
  highlightedWord: {
    paddingHorizontal: 6,
    overflow: 'hidden',
    borderRadius: 12,
    color: colors.onHighlight,
    backgroundColor: colors.highlight,
  },
}));
