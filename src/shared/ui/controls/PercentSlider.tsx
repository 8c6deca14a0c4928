import type { NumberRange } from '@arrivolt/core';
import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math/clamp';
import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import { type ColorName, useColors } from '../../theme';
import { QuantityText } from '../content/QuantityText';
import { Text } from '../content/Text';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_PCT = 5;

interface PercentSliderProps {
  label: string;
  valuePct: number;
  rangePct: NumberRange;
  color: ColorName;
  onChange: (valuePct: number) => void;
}

export const PercentSlider = memo(function PercentSlider({
  label,
  valuePct,
  rangePct,
  color,
  onChange,
}: PercentSliderProps): ReactElement {
  const colors = useColors();
  const quantity = { value: String(valuePct), unit: '%', text: `${valuePct} %` };

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(clamp(valuePct + direction * ACCESSIBILITY_STEP_PCT, rangePct.min, rangePct.max));
  }

  return (
    // On its own, the iOS slider has no label and announces 15 of 0–50 as "30 %".
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuenow={valuePct}
      aria-valuetext={quantity.text}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyStrong" className="shrink">
          {label}
        </Text>
        <QuantityText quantity={quantity} />
      </View>
      <Slider
        importantForAccessibility="no"
        value={valuePct}
        minimumValue={rangePct.min}
        maximumValue={rangePct.max}
        step={1}
        tapToSeek
        onValueChange={(value) => onChange(Math.round(value))}
        minimumTrackTintColor={colors[color]}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors[color]}
        thumbSize={24}
        // `style` goes to a wrapper. A row stretches Android's thin seek bar to the full height.
        style={{ height: 44, flexDirection: 'row' }}
      />
    </View>
  );
});
