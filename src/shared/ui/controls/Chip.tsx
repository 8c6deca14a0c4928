import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { TONES } from '../content/tone';

const VARIANTS = {
  neutral: TONES.neutral,
  primary: TONES.primary,
  surface: { containerClass: 'bg-surface', color: 'text' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `surface` is for a tinted background, such as a banner. */
  variant?: keyof typeof VARIANTS;
  /** Makes the chip a toggle, which takes the `primary` variant while selected. */
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  accessibilityLabel?: string;
}

/** A 34 pt pill inside a 44 pt touch target. */
export function Chip({
  label,
  onPress,
  variant = 'neutral',
  isSelected,
  isDisabled = false,
  icon,
  iconColor,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { containerClass, color } = VARIANTS[isSelected ? 'primary' : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('min-w-11 max-w-full py-[5px] active:opacity-60', isDisabled && 'opacity-50')}
    >
      <View
        className={clsx(
          'min-h-[34px] flex-row items-center justify-center gap-1 rounded-full px-3 py-1',
          containerClass
        )}
      >
        {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
        <Text variant="footnoteStrong" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
