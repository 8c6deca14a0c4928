import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button, EmptyState, IconTile } from '@/shared/ui';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  // A crash during launch would otherwise stay hidden under the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollView className="bg-background" contentContainerClassName="grow justify-center py-16">
      <EmptyState
        picture={<IconTile icon="flash-alert-outline" tone="danger" shape="circle" size={88} />}
        title={t('common.crash.title')}
        titleVariant="headline"
        message={t('common.crash.message')}
      >
        <Button
          icon="restart"
          label={t('common.crash.restart')}
          onPress={resetErrorBoundary}
          className="min-w-44"
        />
      </EmptyState>
    </ScrollView>
  );
}
