import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/shared/ui';

export function ResultsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3">
        <View className="flex-row gap-2">
          <View className="h-14 flex-1 rounded-control bg-surface-variant" />
          <View className="h-14 flex-1 rounded-control bg-surface-variant" />
          <View className="h-14 flex-1 rounded-control bg-surface-variant" />
        </View>
        <View className="flex-row items-center gap-3">
          <View className="h-20 w-20 rounded-full bg-surface-variant" />
          <View className="flex-1 gap-2">
            <View className="h-5 w-1/4 rounded-full bg-surface-variant" />
            <View className="h-[18px] w-3/4 rounded-full bg-surface-variant" />
            <View className="h-3.5 w-1/2 rounded-full bg-surface-variant" />
          </View>
        </View>
        <View className="h-[152px] rounded-control bg-surface-variant" />
      </View>
    </Skeleton>
  );
}
