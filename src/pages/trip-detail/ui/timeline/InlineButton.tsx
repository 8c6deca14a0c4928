import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/shared/ui';

interface InlineButtonProps {
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Takes the height of its text in the layout; negative margins hold its 44 pt touch target. */
export function InlineButton({
  label,
  accessibilityLabel = label,
  isDisabled = false,
  onPress,
}: InlineButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="-my-[13px] max-w-full py-[13px] active:opacity-60"
    >
      <Text variant="footnoteStrong" color={isDisabled ? 'textSecondary' : 'primary'}>
        {label}
      </Text>
    </Pressable>
  );
}
