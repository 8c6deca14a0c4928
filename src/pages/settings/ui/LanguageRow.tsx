import { type Language, LANGUAGES } from '@arrivolt/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updatePreferences, usePreferences } from '@/entities/preferences';
import { LANGUAGE_NAMES } from '@/shared/i18n';
import { ActionRow, OptionRow, Overlay, SheetPanel } from '@/shared/ui';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  function selectLanguage(language: Language): void {
    updatePreferences({ language });
    closePicker();
  }

  return (
    <>
      <ActionRow
        icon="translate"
        title={t('settings.language')}
        value={LANGUAGE_NAMES[preferences.language]}
        trailingIcon="chevron-right"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Overlay onClose={closePicker}>
          <SheetPanel title={t('settings.language')} onClose={closePicker}>
            <View role="radiogroup">
              {LANGUAGES.map((language) => (
                <OptionRow
                  key={language}
                  title={LANGUAGE_NAMES[language]}
                  isSelected={language === preferences.language}
                  onPress={() => selectLanguage(language)}
                />
              ))}
            </View>
          </SheetPanel>
        </Overlay>
      )}
    </>
  );
}
