import type { ReactElement } from 'react';

import { AnnouncedText } from '@/components/ui/AnnouncedText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { TextField } from '@/components/ui/TextField';
import { WrapRow } from '@/components/ui/WrapRow';
import { useResultActionStore, useServices } from '@/hooks/appContext';
import type { ResultActionTarget, ResultActionType } from '@/stores/resultActionStore';
import type { LibraryCapabilities } from '@/types/libraryWriter';
import { RESULT_LIMIT } from '@/services/search/hitList';

const ACTION_TYPES: ResultActionType[] = ['keyword', 'album'];
const ACTION_LABELS: Record<ResultActionType, string> = {
  keyword: 'Add keyword',
  album: 'Create album',
};
const FIELD_LABELS: Record<ResultActionType, string> = { keyword: 'Keyword', album: 'Album name' };

const KEYWORD_NOTES: Record<LibraryCapabilities['keywords'], string> = {
  library: 'The keyword is added in your photo library, where you can search for it.',
  file: 'Each photo’s file is rewritten to hold the keyword. The picture itself stays the same. Many gallery apps ignore keywords.',
  unsupported:
    'This device does not let apps add keywords to photos. An album gathers the same photos.',
};
const ALBUM_NOTES: Record<LibraryCapabilities['albums'], string> = {
  references: 'The album appears in your photo library.',
  copies:
    'On this device an album is a folder of copies, which takes extra storage. Your originals stay where they are.',
};

function describeTarget({ source, query, isCapped }: ResultActionTarget): string {
  if (isCapped) {
    return `Only the first ${RESULT_LIMIT} results. Choose a year or add a word to reach the others.`;
  }
  return source === 'selection' ? 'Your selection' : `All results for “${query}”`;
}

type ResultActionFormProps = { target: ResultActionTarget; errorMessage: string | null };

export function ResultActionForm({ target, errorMessage }: ResultActionFormProps): ReactElement {
  const { capabilities } = useServices().resultActions;
  const { type, labels, showForm, setLabel, submitForm } = useResultActionStore((state) => state);
  const isSupported = type === 'album' || capabilities.keywords !== 'unsupported';

  return (
    <>
      <AppText variant="caption" color="textSecondary" numberOfLines={4}>
        {describeTarget(target)}
      </AppText>
      <WrapRow role="radiogroup" aria-label="Action">
        {ACTION_TYPES.map((actionType) => (
          <ChoiceChip
            key={actionType}
            label={ACTION_LABELS[actionType]}
            isSelected={actionType === type}
            onPress={() => showForm(actionType)}
          />
        ))}
      </WrapRow>
      {isSupported && (
        <TextField
          isInSheet
          label={FIELD_LABELS[type]}
          clearLabel="Clear text"
          value={labels[type]}
          enterKeyHint="done"
          onChangeText={setLabel}
          onClear={() => setLabel('')}
          onSubmitEditing={submitForm}
        />
      )}
      {errorMessage !== null && (
        <AnnouncedText role="alert" variant="label" color="danger">
          {errorMessage}
        </AnnouncedText>
      )}
      <AppText variant={isSupported ? 'caption' : 'body'} color="textSecondary">
        {type === 'keyword'
          ? KEYWORD_NOTES[capabilities.keywords]
          : ALBUM_NOTES[capabilities.albums]}
      </AppText>
      {isSupported ? (
        <Button label={ACTION_LABELS[type]} variant="accent" onPress={submitForm} />
      ) : (
        <Button
          label="Create an album instead"
          variant="accent"
          onPress={() => showForm('album')}
        />
      )}
    </>
  );
}
