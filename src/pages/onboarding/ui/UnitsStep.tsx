import { UNIT_SYSTEMS } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updatePreferences, usePreferences } from '@/entities/preferences';
import { Button } from '@/shared/ui';

import type { StepProps } from '../model/steps';
import { ChoiceTile } from './ChoiceTile';
import { StepLayout } from './StepLayout';
import { UnitSamples } from './UnitSamples';

export function UnitsStep({ navigation }: StepProps): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <StepLayout
      title={t('onboarding.units.title')}
      message={t('onboarding.units.message')}
      actions={
        <Button label={t('onboarding.continue')} onPress={() => navigation.navigate('Location')} />
      }
    >
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {UNIT_SYSTEMS.map((units) => (
          <ChoiceTile
            key={units}
            label={t(`settings.unitSystems.${units}`)}
            isSelected={units === preferences.units}
            onPress={() => updatePreferences({ units })}
          >
            <UnitSamples units={units} />
          </ChoiceTile>
        ))}
      </View>
    </StepLayout>
  );
}
