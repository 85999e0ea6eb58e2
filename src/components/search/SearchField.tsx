import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { useSearchStore } from '@/hooks/appContext';

export function SearchField(): ReactElement {
  const inputText = useSearchStore((state) => state.inputText);
  const setInputText = useSearchStore((state) => state.setInputText);
  const submitQuery = useSearchStore((state) => state.submitQuery);
  return (
    <TextField
      testID="search-field"
      label="Search text in photos"
      clearLabel="Clear search"
      icon="magnify"
      value={inputText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={setInputText}
      onSubmitEditing={() => submitQuery(inputText)}
      onClear={() => submitQuery('')}
    />
  );
}
