import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View, type ViewProps } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { setAutoCharge, useDraft } from '@/entities/trip';
import { Chip, IconTile } from '@/shared/ui';

import { useDepartureLabel } from '../../model/useDepartureLabel';

interface SummaryChipsProps extends Pick<ViewProps, 'onLayout'> {
  onShowOptions: () => void;
}

export function SummaryChips({ onShowOptions, onLayout }: SummaryChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const draft = useDraft();
  const departureLabel = useDepartureLabel();
  const startCharge = formatPercent(draft.startChargePct).text;
  return (
    <View className="flex-row items-center pt-2" onLayout={onLayout}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="rounded-full"
        contentContainerClassName="items-center gap-1 pl-4"
      >
        <Chip
          icon="battery-80"
          iconColor="successGraphic"
          label={startCharge}
          accessibilityLabel={t('planner.chips.startCharge', { value: startCharge })}
          onPress={onShowOptions}
        />
        {draft.departureAt !== null && (
          <Chip icon="clock-outline" label={departureLabel} onPress={onShowOptions} />
        )}
        <Chip
          label={t('planner.chips.reserve', { value: formatPercent(draft.reservePct).text })}
          onPress={onShowOptions}
        />
        <Chip
          icon="ev-station"
          label={t('planner.chips.autoCharge')}
          isSelected={draft.autoCharge}
          onPress={() => setAutoCharge(!draft.autoCharge)}
        />
        {draft.avoidMotorways && (
          <Chip icon="highway" label={t('planner.chips.noMotorways')} onPress={onShowOptions} />
        )}
      </ScrollView>
      {/* A narrow phone needs this space for the chips, which open the options too. */}
      <Pressable
        role="button"
        aria-label={t('planner.chips.allOptions')}
        onPress={onShowOptions}
        className="h-11 justify-center pl-1 pr-4 active:opacity-60 max-[359px]:hidden"
      >
        <IconTile icon="tune-variant" tone="neutral" size={34} shape="circle" />
      </Pressable>
    </View>
  );
}
