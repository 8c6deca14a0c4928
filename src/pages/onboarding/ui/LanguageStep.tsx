import { LANGUAGES } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updatePreferences, usePreferences } from '@/entities/preferences';
import { LANGUAGE_NAMES } from '@/shared/i18n';
import { Button } from '@/shared/ui';

import type { StepProps } from '../model/steps';
import { ChoiceTile } from './ChoiceTile';
import { StepLayout } from './StepLayout';

export function LanguageStep({ navigation }: StepProps): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <StepLayout
      title={t('onboarding.language.title')}
      message={t('onboarding.language.message')}
      actions={
        <Button label={t('onboarding.continue')} onPress={() => navigation.navigate('Units')} />
      }
    >
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {LANGUAGES.map((language) => (
          <ChoiceTile
            key={language}
            label={LANGUAGE_NAMES[language]}
            isSelected={language === preferences.language}
            onPress={() => updatePreferences({ language })}
          />
        ))}
      </View>
    </StepLayout>
  );
}
