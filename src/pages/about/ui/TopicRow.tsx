import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type IconName, IconTile, Text, type Tone } from '@/shared/ui';

interface TopicRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function TopicRow({ icon, tone, title, message, children }: TopicRowProps): ReactElement {
  return (
    <View className="flex-row gap-3 py-3.5">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <View accessible className="gap-0.5">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="footnote" color="textSecondary">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
