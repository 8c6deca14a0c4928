import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { TripResults } from '@/entities/trip';
import { PlanErrorBanner, usePlanTrip } from '@/features/plan-trip';
import { useColors } from '@/shared/theme';
import { Chip, Text } from '@/shared/ui';

import { useReplanCancellation } from '../model/useReplanCancellation';

/** Mounted only while a plan is running or has failed. */
export function ReplanStatus({ results }: { results: TripResults }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { state } = usePlanTrip();
  const cancelReplan = useReplanCancellation(results);

  if (state.status !== 'loading') {
    return (
      <PlanErrorBanner>
        <Chip variant="surface" label={t('tripDetail.keepRoute')} onPress={cancelReplan} />
      </PlanErrorBanner>
    );
  }
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-primary-container px-3 py-1.5">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text role="alert" aria-live="polite" variant="bodyStrong" color="primary" className="flex-1">
        {t(`results.loading.${state.step}`)}
      </Text>
      <Chip variant="surface" label={t('common.cancel')} onPress={cancelReplan} />
    </View>
  );
}
