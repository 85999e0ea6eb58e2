import type { ReactElement } from 'react';

import { AnnouncedText } from '@/components/ui/AnnouncedText';
import { Button } from '@/components/ui/Button';
import { useStores } from '@/hooks/appContext';
import type { AlbumConflict } from '@/types/actions';

export function AlbumConflictChoice({ conflict }: { conflict: AlbumConflict }): ReactElement {
  const { addToAlbum, showForm } = useStores().resultAction.getState();
  const { existingAlbum, alternativeTitle } = conflict;
  return (
    <>
      <AnnouncedText role="alert" variant="body" color="textSecondary">
        {`An album named “${existingAlbum.title}” already exists.`}
      </AnnouncedText>
      <Button
        label="Add to existing album"
        variant="accent"
        onPress={() => addToAlbum({ type: 'existing', album: existingAlbum })}
      />
      <Button
        label={`Create “${alternativeTitle}”`}
        variant="tonal"
        onPress={() => addToAlbum({ type: 'new', title: alternativeTitle })}
      />
      <Button label="Choose another name" variant="neutral" onPress={() => showForm('album')} />
    </>
  );
}
