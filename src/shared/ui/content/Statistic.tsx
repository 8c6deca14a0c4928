import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Quantity } from '../../format';
import { QuantityText } from './QuantityText';
import { Text } from './Text';

interface StatisticProps {
  label: string;
  value: Quantity | string;
}

export function Statistic({ label, value }: StatisticProps): ReactElement {
  const isText = typeof value === 'string';
  return (
    <View accessible aria-label={`${label}: ${isText ? value : value.text}`} className="gap-0.5">
      {isText ? <Text variant="title">{value}</Text> : <QuantityText quantity={value} />}
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}
