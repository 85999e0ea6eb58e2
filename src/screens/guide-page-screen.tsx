import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuideBlockView } from '@/components/guide/GuideBlockView';
import { GUIDE_PAGES } from '@/components/guide/guidePages';
import { LoadStatus } from '@/components/ui/LoadStatus';
import { StackPage } from '@/components/ui/StackPage';
import { usePlatform, useSearchStore } from '@/hooks/appContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { ScreenProps } from '@/types/navigation';
import { parseGuideMarkdown } from '@/utils/guideMarkdown';

export function GuidePageScreen({ navigation, route }: ScreenProps<'GuidePage'>): ReactElement {
  const platform = usePlatform();
  const submitQuery = useSearchStore((state) => state.submitQuery);
  const { title, assetModule } = GUIDE_PAGES[route.params.pageId];
  const result = useAsyncValue(
    useCallback(
      async () => parseGuideMarkdown(await platform.readTextAsset(assetModule)),
      [platform, assetModule],
    ),
  );

  function runExample(query: string): void {
    void submitQuery(query);
    navigation.popTo('Home');
  }

  return (
    <StackPage title={title}>
      {result.value ? (
        <View style={styles.blocks}>
          {result.value.map((block, index) => (
            <GuideBlockView key={index} block={block} onRunExample={runExample} />
          ))}
        </View>
      ) : (
        <LoadStatus result={result} errorTitle="This page could not be opened" />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 10 },
});
