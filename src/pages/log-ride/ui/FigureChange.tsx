import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Quantity } from '@/shared/format';
import { Icon, QuantityText, Text } from '@/shared/ui';

interface FigureChangeProps {
  label: string;
  current: Quantity;
  proposed: Quantity;
  variant: 'headline' | 'bodyStrong';
}

export function FigureChange({
  label,
  current,
  proposed,
  variant,
}: FigureChangeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('logRide.proposal.change', {
        label,
        current: current.text,
        proposed: proposed.text,
      })}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Text variant="footnote" color="textSecondary" className="max-[359px]:w-full">
        {label}
      </Text>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
        <Text variant={variant} color="textSecondary">
          {current.value}
        </Text>
        <Icon name="arrow-right" size={16} />
        <QuantityText quantity={proposed} variant={variant} color="primary" />
      </View>
    </View>
  );
}
