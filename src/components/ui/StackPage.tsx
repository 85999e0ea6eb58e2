import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLayout } from '@/hooks/useAppLayout';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Page, type PageProps } from './Page';

/** Below this height the title moves beside the Back button. */
const STACKED_HEADER_MIN_HEIGHT = 700;

type StackPageProps = Omit<PageProps, 'header'> & { title: string };

/** A page with a Back button and a title. */
export function StackPage({ title, ...pageProps }: StackPageProps): ReactElement {
  const navigation = useAppNavigation();
  const isInline = useAppLayout().height < STACKED_HEADER_MIN_HEIGHT;
  const header = (
    <View style={[styles.header, isInline && styles.inlineHeader]}>
      <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      <AppText role="heading" variant={isInline ? 'sheetTitle' : 'pageTitle'} style={styles.title}>
        {title}
      </AppText>
    </View>
  );
  return <Page header={header} {...pageProps} />;
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
