import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExtractedText } from '@/components/photo/ExtractedText';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LoadStatus } from '@/components/ui/LoadStatus';
import { Page } from '@/components/ui/Page';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { usePlatform, useServices } from '@/hooks/appContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useBackButton } from '@/hooks/useBackButton';
import { useCopyText } from '@/hooks/useCopyText';
import { useRunWithToast } from '@/hooks/useRunWithToast';
import { RADII } from '@/styles/metrics';
import type { ScreenProps } from '@/types/navigation';

export function ExtractTextScreen({ navigation, route }: ScreenProps<'ExtractText'>): ReactElement {
  const { image } = route.params;
  const { launchRequests } = usePlatform();
  const { extraction } = useServices();
  const copyText = useCopyText();
  const runWithToast = useRunWithToast();
  const result = useAsyncValue(
    useCallback(() => extraction.extractText(image), [extraction, image]),
  );
  const outcome = result.status === 'ready' ? result.value : undefined;
  const text = outcome && 'photoText' in outcome ? outcome.photoText.text : '';

  const returnToSender = useCallback(() => {
    navigation.goBack();
    void runWithToast(() => launchRequests.returnToSender(), {
      failure: 'Wordlight could not return to the other app.',
    });
  }, [navigation, launchRequests, runWithToast]);
  useBackButton(useIsFocused() ? returnToSender : null);

  function renderContent(): ReactElement {
    if (!outcome) return <LoadStatus result={result} errorTitle="The text could not be read" />;
    if ('photoText' in outcome) return <ExtractedText photoText={outcome.photoText} />;
    return (
      <StatusMessage
        icon="alert-circle-outline"
        title="The text could not be read"
        description={outcome.failReason}
      >
        <Button label="Try again" variant="tonal" isCompact onPress={result.reloadValue} />
      </StatusMessage>
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="pageTitle" style={styles.title}>
        Extract text
      </AppText>
      <Image
        accessibilityLabel="The shared photo"
        source={image.uri}
        cachePolicy="none"
        style={styles.thumbnail}
      />
    </View>
  );
  const buttons: ButtonProps[] = [
    {
      label: 'Copy',
      icon: 'content-copy',
      variant: 'accent',
      disabled: text === '',
      onPress: () => copyText(text),
    },
    { label: 'Done', variant: 'neutral', onPress: returnToSender },
  ];

  return (
    <Page header={header} footer={<ButtonRow buttons={buttons} />} isScrollable={text === ''}>
      {renderContent()}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 4 },
  title: { flex: 1 },
  thumbnail: { width: 56, height: 56, borderRadius: RADII.thumbnail },
});
