import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/shared/lib';

/** Lays fields out side by side, and stacks them when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  if (useHasLargeText()) return <View className="gap-3">{children}</View>;
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (field) => (
        <View className="flex-1">{field}</View>
      ))}
    </View>
  );
}
