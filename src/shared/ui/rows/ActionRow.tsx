import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { RowContent, type RowContentProps } from './RowContent';

interface ActionRowProps extends RowContentProps {
  onPress: () => void;
  value?: string;
  trailingIcon?: IconName;
  isDisabled?: boolean;
}

export function ActionRow({
  onPress,
  value,
  trailingIcon,
  isDisabled = false,
  ...content
}: ActionRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('active:opacity-60', isDisabled && 'opacity-50')}
    >
      <RowContent {...content}>
        {value !== undefined && (
          <Text color="textSecondary" className="-mr-2 max-w-[50%] text-right">
            {value}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} color="textDisabled" />}
      </RowContent>
    </Pressable>
  );
}
