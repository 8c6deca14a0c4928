import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  /** Applies to `icon` and `title`. */
  color?: ColorName;
}

export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  color,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 py-2">
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View className="flex-1 gap-px">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
