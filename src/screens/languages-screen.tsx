import type { ReactElement } from 'react';

import { LanguageRescanOffer } from '@/components/settings/LanguageRescanOffer';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { LoadStatus } from '@/components/ui/LoadStatus';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackPage } from '@/components/ui/StackPage';
import { useSettingsStore, useToastStore } from '@/hooks/appContext';
import { useRecognitionLanguages } from '@/hooks/useRecognitionLanguages';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { toggleMember } from '@/utils/toggleMember';

export function LanguagesScreen(): ReactElement {
  const result = useRecognitionLanguages();
  const selectedCodes = useSettingsStore((state) => state.recognitionLanguages);
  const updateSettings = useUpdateSettings();
  const showToast = useToastStore((state) => state.showToast);

  function toggleLanguage(code: string): void {
    const recognitionLanguages = [...toggleMember(selectedCodes, code)];
    if (recognitionLanguages.length === 0) showToast('Keep at least one language');
    else void updateSettings({ recognitionLanguages });
  }

  return (
    <StackPage title="Languages" footer={<LanguageRescanOffer key={selectedCodes.join()} />}>
      <AppText variant="body" color="textSecondary">
        Choose the languages that appear in your photos.
      </AppText>
      <SectionHeading title="Recognition languages" />
      {result.value ? (
        result.value.map(({ code, name }) => (
          <ChoiceRow
            key={code}
            role="checkbox"
            title={name}
            isSelected={selectedCodes.includes(code)}
            onPress={() => toggleLanguage(code)}
          />
        ))
      ) : (
        <LoadStatus result={result} errorTitle="The languages could not be listed" />
      )}
    </StackPage>
  );
}
