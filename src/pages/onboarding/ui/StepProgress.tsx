import { useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '@/shared/ui';

import { STEP_NAMES, type StepProps } from '../model/steps';

export function StepProgress(): ReactElement {
  const { t } = useTranslation();
  const route = useRoute<StepProps['route']>();
  const stepNumber = STEP_NAMES.indexOf(route.name) + 1;
  return (
    <View className="h-11 flex-row items-center pr-11">
      <View className="w-11">{stepNumber > 1 && <BackButton />}</View>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.progress', {
          step: String(stepNumber),
          total: String(STEP_NAMES.length),
        })}
        className="flex-1 flex-row justify-center gap-1.5"
      >
        {STEP_NAMES.map((name) => (
          <View
            key={name}
            className={clsx(
              'h-1.5 rounded-full',
              name === route.name ? 'w-[22px] bg-primary' : 'w-1.5 bg-border'
            )}
          />
        ))}
      </View>
    </View>
  );
}
