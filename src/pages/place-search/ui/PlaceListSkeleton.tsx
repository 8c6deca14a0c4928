import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/shared/ui';

const TITLE_WIDTHS = ['55%', '35%', '65%', '45%'] as const;

export function PlaceListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} className="flex-row items-center gap-3 py-2.5">
          <View className="h-10 w-10 rounded-full bg-surface-variant" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 rounded-full bg-surface-variant" style={{ width }} />
            <View className="h-3 w-1/4 rounded-full bg-surface-variant" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
