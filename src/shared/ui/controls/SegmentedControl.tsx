import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useHasLargeText } from '../../lib';
import { shadows } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={clsx('rounded-control bg-border', !isStacked && 'flex-row')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx('p-[3px] active:opacity-70', !isStacked && 'w-24 grow')}
          >
            <View
              className={clsx(
                'min-h-[38px] grow flex-row items-center justify-center gap-1.5 rounded-[9px] px-0.5',
                isSelected && 'bg-surface-raised'
              )}
              style={isSelected ? shadows.control : undefined}
            >
              {option.icon && <Icon name={option.icon} size={20} color={color} />}
              <Text variant="bodyStrong" color={color} className="shrink text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
