import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { type ColorName, shadows } from '../../theme';
import { Icon, type IconName } from '../content/Icon';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  /** `floating` is a raised disc, for use over the map. */
  variant?: 'plain' | 'floating';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const isFloating = variant === 'floating';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:bg-border',
        isFloating && 'bg-surface'
      )}
      style={isFloating ? shadows.floating : undefined}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'textDisabled' : color} />
    </Pressable>
  );
}
