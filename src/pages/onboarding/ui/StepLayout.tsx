import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from '@/shared/lib';
import { Text } from '@/shared/ui';

import { StepProgress } from './StepProgress';

interface StepLayoutProps {
  title: string;
  message: string;
  actions: ReactNode;
  children: ReactNode;
}

export function StepLayout({ title, message, actions, children }: StepLayoutProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View className="flex-1 bg-surface" style={{ paddingBottom: bottomInset }}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-4 px-4 pt-6">
        <View className="gap-1">
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </ScrollView>
      <View className="gap-1 px-4">
        <StepProgress />
        {actions}
      </View>
    </View>
  );
}
