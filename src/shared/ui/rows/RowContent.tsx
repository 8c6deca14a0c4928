import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../lib';
import type { ColorName } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shown beside `title`, or under it at a large text size. */
  value?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Applies to `icon` and `title`. */
  color?: ColorName;
}

export function RowContent({
  title,
  subtitle,
  value,
  icon,
  leading,
  color,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  const hasLargeText = useHasLargeText();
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
        {value !== undefined && hasLargeText && <Text color="textSecondary">{value}</Text>}
      </View>
      {value !== undefined && !hasLargeText && (
        <Text color="textSecondary" className="-mr-2 max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {children}
    </View>
  );
}
