import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { useDraftField } from '@/entities/trip';
import { useActiveVehicle } from '@/entities/vehicle';
import { usePlanTrip } from '@/features/plan-trip';
import { useTabBarInset } from '@/shared/navigation';
import { Button, Text } from '@/shared/ui';

import { usePlanSubmission } from '../model/usePlanSubmission';

export function PlanBar({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactElement {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();
  const vehicle = useActiveVehicle();
  const origin = useDraftField('origin');
  const stops = useDraftField('stops');
  const { canPlan } = usePlanTrip();
  const submitPlan = usePlanSubmission();
  const needsWaypoint = vehicle !== null && (origin === null || stops.length === 0);

  return (
    <View className="gap-2 px-4 pt-2" style={{ paddingBottom: tabBarInset }} onLayout={onLayout}>
      {needsWaypoint && (
        <Text variant="footnote" color="textSecondary" className="text-center">
          {origin === null ? t('planner.needsOrigin') : t('planner.needsStop')}
        </Text>
      )}
      <Button
        label={t('planner.plan')}
        isDisabled={!canPlan}
        onPress={submitPlan}
        className="mb-3"
      />
    </View>
  );
}
