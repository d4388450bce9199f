import { languages } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChoiceSheet, IconRow } from '@/components/base';
import { showFailure } from '@/services/feedback';
import { preferences, savePreferences } from '@/services/session/preferences';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const chosen = useStore(preferences, ({ language }) => language);
  const [choosing, setChoosing] = useState(false);
  const nameOf = (language: typeof chosen): string =>
    t(`settings.languages.${language ?? 'phone'}`);
  return (
    <>
      <IconRow
        icon="language"
        tone="secondary"
        title={t('settings.language')}
        subtitle={nameOf(chosen)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={t('settings.language')}
          options={[null, ...languages].map((value) => ({ value, label: nameOf(value) }))}
          value={chosen}
          onChoose={(language) => void savePreferences({ language }).catch(showFailure)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
