import type { PlanStep } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDraftField } from '@/entities/trip';
import { Text } from '@/shared/ui';

import { ResultsSkeleton } from './ResultsSkeleton';

const STEP_NUMBERS: Record<PlanStep, number> = { routing: 1, conditions: 2, charging: 3 };

export function PlanProgress({ step }: { step: PlanStep }): ReactElement {
  const { t } = useTranslation();
  const autoCharge = useDraftField('autoCharge');
  const stepNumber = STEP_NUMBERS[step];
  const stepCount = autoCharge ? STEP_NUMBERS.charging : STEP_NUMBERS.conditions;
  const title = t(`results.loading.${step}`);
  const progressText = t('results.loading.progress', {
    step: String(stepNumber),
    total: String(stepCount),
  });

  // The running step counts as half complete, so the bar is never empty or full.
  const progressPct = (100 * (stepNumber - 0.5)) / stepCount;
  const barStyle = useAnimatedStyle(() => ({ width: withTiming(`${progressPct}%` as const) }));

  return (
    <View className="gap-3">
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuetext={progressText}
        aria-live="polite"
        className="gap-3"
      >
        <View className="flex-row items-baseline justify-between gap-3">
          <Text variant="title" className="shrink">
            {title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {progressText}
          </Text>
        </View>
        <View className="rounded-full bg-border">
          <Animated.View style={barStyle}>
            <View className="h-1 rounded-full bg-primary" />
          </Animated.View>
        </View>
      </View>
      <ResultsSkeleton />
    </View>
  );
}
