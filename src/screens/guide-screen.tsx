import type { ReactElement } from 'react';

import { GUIDE_PAGE_IDS, GUIDE_PAGES } from '@/components/guide/guidePages';
import { MenuRow } from '@/components/ui/MenuRow';
import { StackPage } from '@/components/ui/StackPage';
import type { ScreenProps } from '@/types/navigation';

export function GuideScreen({ navigation }: ScreenProps<'Guide'>): ReactElement {
  return (
    <StackPage title="Guide">
      {GUIDE_PAGE_IDS.map((pageId) => (
        <MenuRow
          key={pageId}
          icon={GUIDE_PAGES[pageId].icon}
          title={GUIDE_PAGES[pageId].title}
          subtitle={GUIDE_PAGES[pageId].summary}
          onPress={() => navigation.navigate('GuidePage', { pageId })}
        />
      ))}
    </StackPage>
  );
}
