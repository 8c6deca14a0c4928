import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { Text } from '@/shared/ui';

import type { DepartureHour } from '../../model/departureTimes';

interface HourGridProps {
  hours: DepartureHour[];
  selectedMs: number | null;
  onSelect: (timeMs: number) => void;
}

export function HourGrid({ hours, selectedMs, onSelect }: HourGridProps): ReactElement {
  const { formatTime } = useFormatter();
  return (
    <View role="radiogroup" className="flex-row flex-wrap rounded-card border border-border p-1">
      {hours.map(({ timeMs, isAvailable }) => {
        const isSelected = timeMs === selectedMs;
        const unselectedColor = isAvailable ? 'text' : 'textDisabled';
        return (
          <Pressable
            key={timeMs}
            role="radio"
            aria-checked={isSelected}
            disabled={!isAvailable}
            onPress={() => onSelect(timeMs)}
            className={clsx(
              'min-h-11 min-w-[24%] grow items-center justify-center rounded-control px-1',
              isSelected ? 'bg-primary active:bg-primary-pressed' : 'active:bg-surface-variant'
            )}
          >
            <Text variant="footnoteStrong" color={isSelected ? 'onPrimary' : unselectedColor}>
              {formatTime(timeMs)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
