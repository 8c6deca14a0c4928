import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useTabBarInset } from '@/shared/navigation';
import { Button, EmptyState } from '@/shared/ui';

import { ScooterIllustration } from './ScooterIllustration';

export function EmptyGarage({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();
  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingBottom: tabBarInset + 24,
      }}
    >
      <EmptyState
        picture={<ScooterIllustration />}
        title={t('garage.empty.title')}
        titleVariant="headline"
        message={t('garage.empty.message')}
      >
        <Button icon="plus" label={t('garage.empty.action')} onPress={onAdd} className="min-w-44" />
      </EmptyState>
    </ScrollView>
  );
}
