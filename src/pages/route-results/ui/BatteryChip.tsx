import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { shadows } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

interface BatteryChipProps {
  startChargePct: number;
  onPress: () => void;
}

export function BatteryChip({ startChargePct, onPress }: BatteryChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const label = t('results.batteryChip', { charge: formatPercent(startChargePct).text });
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t('results.batteryChipHint')}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-1 rounded-full bg-surface pl-2.5 pr-3 active:bg-border"
      style={shadows.floating}
    >
      <Icon name="battery-70" size={18} />
      <Text variant="footnoteStrong" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Icon name="tune-variant" size={16} color="primary" />
    </Pressable>
  );
}
