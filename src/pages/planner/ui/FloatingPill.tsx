import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { shadows } from '@/shared/theme';
import { Text } from '@/shared/ui';

interface FloatingPillProps {
  label: string;
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  className: string;
  onPress: () => void;
}

/** A raised button in the row of fixed height at the top of the map. */
export function FloatingPill({
  label,
  accessibilityLabel = label,
  leading,
  trailing,
  className,
  onPress,
}: FloatingPillProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={clsx(
        'min-h-11 flex-row items-center gap-2 rounded-full bg-surface active:bg-border',
        className
      )}
      style={shadows.floating}
    >
      {leading}
      <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
        {label}
      </Text>
      {trailing}
    </Pressable>
  );
}
