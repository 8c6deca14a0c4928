import type { ReactElement } from 'react';

import type { Quantity } from '../../format';
import type { ColorName } from '../../theme';
import { Text, type TextVariant } from './Text';

interface QuantityTextProps {
  quantity: Quantity;
  variant?: TextVariant;
  color?: ColorName;
}

/** A bold number with a small unit. */
export function QuantityText({
  quantity,
  variant = 'title',
  color,
}: QuantityTextProps): ReactElement {
  return (
    <Text variant={variant} color={color} style={{ fontVariant: ['tabular-nums'] }}>
      {quantity.value}
      <Text variant="footnoteStrong" color="textSecondary">{`\u00A0${quantity.unit}`}</Text>
    </Text>
  );
}
