import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { setAutoCharge, useDraft } from '@/entities/trip';
import { Chip, IconButton } from '@/shared/ui';

import { useDepartureLabel } from '../../model/useDepartureLabel';

export function SummaryChips({ onShowOptions }: { onShowOptions: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const draft = useDraft();
  const departureLabel = useDepartureLabel();
  const startCharge = formatPercent(draft.startChargePct).text;
  return (
    <View className="flex-row items-start pt-2">
      <View className="flex-1 flex-row flex-wrap gap-x-1">
        <Chip
          icon="battery-high"
          iconColor="successGraphic"
          label={startCharge}
          accessibilityLabel={t('planner.chips.startCharge', { value: startCharge })}
          onPress={onShowOptions}
        />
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
        {draft.departureAt !== null && (
          <Chip icon="clock-outline" label={departureLabel} onPress={onShowOptions} />
        )}
        {draft.avoidMotorways && (
          <Chip icon="highway" label={t('planner.chips.noMotorways')} onPress={onShowOptions} />
        )}
      </View>
      <IconButton
        icon="tune-variant"
        accessibilityLabel={t('planner.chips.allOptions')}
        onPress={onShowOptions}
      />
    </View>
  );
}
