import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '../content/Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface ActionRowProps extends RowContentProps {
  onPress: () => void;
  trailingIcon?: IconName;
  isDisabled?: boolean;
}

export function ActionRow({
  onPress,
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
        {trailingIcon && <Icon name={trailingIcon} color="textDisabled" />}
      </RowContent>
    </Pressable>
  );
}
