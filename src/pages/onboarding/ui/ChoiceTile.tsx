import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useHasLargeText } from '@/shared/lib';
import { Icon, Text } from '@/shared/ui';

interface ChoiceTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** Takes half of a wrapping row, or all of it when the text is large. */
export function ChoiceTile({
  label,
  isSelected,
  onPress,
  children,
}: ChoiceTileProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'grow gap-2 rounded-control border-2 p-3.5 active:opacity-70',
        hasLargeText ? 'basis-full' : 'basis-2/5',
        isSelected
          ? 'border-primary bg-primary-container'
          : 'border-surface-variant bg-surface-variant'
      )}
    >
      <View className="min-h-[22px] flex-row items-center gap-1">
        <Text variant="bodyStrong" className="flex-1">
          {label}
        </Text>
        {isSelected && <Icon name="check-circle" size={20} color="primary" />}
      </View>
      {children}
    </Pressable>
  );
}
