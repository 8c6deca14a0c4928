import type { NumberRange } from '@arrivolt/core';
import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type ColorName, useColors } from '../../theme';
import { QuantityText } from '../content/QuantityText';
import { Text } from '../content/Text';

interface PercentSliderProps {
  label: string;
  valuePct: number;
  rangePct: NumberRange;
  color: ColorName;
  onChange: (valuePct: number) => void;
}

export function PercentSlider({
  label,
  valuePct,
  rangePct,
  color,
  onChange,
}: PercentSliderProps): ReactElement {
  const colors = useColors();
  // The native thumb jumps back if `value` changes during a drag, so the prop is held until release.
  const [dragStartPct, setDragStartPct] = useState<number | null>(null);
  const quantity = { value: String(valuePct), unit: '%', text: `${valuePct} %` };
  return (
    <View>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="bodyStrong" className="shrink">
          {label}
        </Text>
        <QuantityText quantity={quantity} />
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ ...rangePct, now: valuePct, text: quantity.text }}
        value={dragStartPct ?? valuePct}
        minimumValue={rangePct.min}
        maximumValue={rangePct.max}
        step={1}
        tapToSeek
        onSlidingStart={() => setDragStartPct(valuePct)}
        onValueChange={(value) => onChange(Math.round(value))}
        onSlidingComplete={() => setDragStartPct(null)}
        minimumTrackTintColor={colors[color]}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors[color]}
        thumbSize={24}
        style={{ height: 44 }}
      />
    </View>
  );
}
