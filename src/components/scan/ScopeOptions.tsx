import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { WrapRow } from '@/components/ui/WrapRow';
import { useLibraryStore, useServices } from '@/hooks/appContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { ScanScope } from '@/types/scan';
import { formatCount } from '@/utils/formatting';

export const DAY_OPTIONS = [7, 30, 60, 90, 365];

type ScopeOptionsProps = {
  scope: ScanScope;
  onChange: (scope: ScanScope) => void;
  onPickAlbum: () => void;
};

export function ScopeOptions({ scope, onChange, onPickAlbum }: ScopeOptionsProps): ReactElement {
  const { library } = useServices();
  const photoCount = useLibraryStore((state) => state.counts.total);
  const albumId = scope.type === 'album' ? scope.albumId : null;
  const { value: album } = useAsyncValue(
    useCallback(async () => {
      if (albumId === null) return undefined;
      return (await library.listAlbums()).find(({ id }) => id === albumId);
    }, [library, albumId]),
  );

  return (
    <View role="radiogroup" aria-label="Photos to scan">
      <SectionHeading title="Recent photos" />
      <WrapRow>
        {DAY_OPTIONS.map((days) => (
          <ChoiceChip
            key={days}
            label={`Last ${days} days`}
            isSelected={scope.type === 'days' && scope.days === days}
            onPress={() => onChange({ type: 'days', days })}
          />
        ))}
      </WrapRow>
      <SectionHeading title="Or" />
      <ChoiceRow
        role="radio"
        icon="image-album"
        title="One album"
        subtitle={album?.title ?? 'Choose from your library'}
        isSelected={scope.type === 'album'}
        onPress={onPickAlbum}
      />
      <ChoiceRow
        role="radio"
        icon="image-multiple-outline"
        title="All photos"
        subtitle={formatCount(photoCount, 'photo')}
        isSelected={scope.type === 'all'}
        onPress={() => onChange({ type: 'all' })}
      />
    </View>
  );
}
