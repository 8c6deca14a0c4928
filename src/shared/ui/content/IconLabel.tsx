import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconLabel({ icon, label, color = 'textSecondary' }: IconLabelProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} size={16} color={color} />
      <Text variant="footnote" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
