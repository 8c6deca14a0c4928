import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../content/Text';

interface EmptyStateProps {
  /** An illustration, or a round 64 pt `IconTile`. */
  picture: ReactNode;
  title: string;
  titleVariant?: 'headline' | 'title';
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  picture,
  title,
  titleVariant = 'title',
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-4 p-4">
      {picture}
      <View className="max-w-[320px] gap-2">
        <Text role="heading" variant={titleVariant} className="text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
