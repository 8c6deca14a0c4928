import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../content/Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, onPress, ...content }: OptionRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="active:opacity-60"
    >
      <RowContent {...content}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'textDisabled'}
        />
      </RowContent>
    </Pressable>
  );
}
