import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../content/Text';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  /** Scrolls under the floating tab bar, so it needs a bottom padding of `useTabBarInset()`. */
  children: ReactNode;
}

export function TabScreen({ title, action, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-[68px] flex-row items-center justify-between gap-3 px-4 py-3">
        <Text role="heading" variant="displayLarge" maxFontSizeMultiplier={1.3} className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
