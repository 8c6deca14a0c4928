import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useColors } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

const VARIANTS = {
  primary: { containerClass: 'bg-primary active:bg-primary-pressed', color: 'onPrimary' },
  secondary: { containerClass: 'bg-surface-variant active:bg-border', color: 'text' },
  tonal: { containerClass: 'bg-primary-container active:opacity-70', color: 'primary' },
  danger: { containerClass: 'bg-danger active:opacity-80', color: 'onPrimary' },
  text: { containerClass: 'active:opacity-60', color: 'primary' },
} as const;

// NativeWind remounts a component that gains its first `active:` class, so this has one too.
const DISABLED_VARIANT = {
  containerClass: 'bg-surface-variant active:opacity-100',
  color: 'textDisabled',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  shape?: 'block' | 'pill';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { containerClass, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 px-4 py-1.5',
        shape === 'pill' ? 'min-h-11 rounded-full' : 'min-h-[52px] rounded-control',
        containerClass,
        className
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
