import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../content/Text';
import { BackButton } from './BackButton';

interface StackScreenProps {
  title: string;
  backKind?: 'back' | 'close';
  actions?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  backKind,
  actions,
  children,
}: StackScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-[52px] flex-row items-center px-2">
        <View className="min-w-11 flex-1">
          <BackButton kind={backKind} />
        </View>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="shrink text-center"
        >
          {title}
        </Text>
        <View className="flex-1 flex-row justify-end" style={{ minWidth: actions ? 88 : 44 }}>
          {actions}
        </View>
      </View>
      {children}
    </View>
  );
}
