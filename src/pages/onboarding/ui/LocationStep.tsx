import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { completeOnboarding } from '@/entities/preferences';
import { Button, IconTile, RowContent } from '@/shared/ui';

import { useLocationRequest } from '../model/useLocationRequest';
import { StepLayout } from './StepLayout';

export function LocationStep(): ReactElement {
  const { t } = useTranslation();
  const { isPending, requestLocation } = useLocationRequest();
  return (
    <StepLayout
      title={t('onboarding.location.title')}
      message={t('onboarding.location.message')}
      actions={
        <>
          <Button
            label={t('onboarding.location.allow')}
            isLoading={isPending}
            onPress={requestLocation}
          />
          <Button
            variant="text"
            shape="pill"
            label={t('onboarding.location.skip')}
            onPress={completeOnboarding}
          />
        </>
      }
    >
      <View>
        <RowContent
          leading={<IconTile icon="crosshairs-gps" />}
          title={t('onboarding.location.origin')}
        />
        <RowContent
          leading={<IconTile icon="shield-check-outline" />}
          title={t('onboarding.location.foreground')}
        />
      </View>
    </StepLayout>
  );
}
