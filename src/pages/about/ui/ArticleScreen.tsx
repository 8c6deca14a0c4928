import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBottomInset } from '@/shared/lib';
import { StackScreen, Text } from '@/shared/ui';

interface ArticleScreenProps {
  title: string;
  intro: string;
  children: ReactNode;
}

export function ArticleScreen({ title, intro, children }: ArticleScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <StackScreen title={title}>
      <ScrollView contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}>
        <Text className="px-1 pt-2">{intro}</Text>
        {children}
      </ScrollView>
    </StackScreen>
  );
}
