import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewProps } from 'react-native';

import { VehicleIcon } from '@/entities/vehicle';
import { useAppNavigation } from '@/shared/navigation';
import { Button, EmptyState, OfflineBanner } from '@/shared/ui';

export function EmptyGarage({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollView>
      <View className="-mt-2" onLayout={onLayout}>
        <OfflineBanner className="mx-4 mt-2" />
        <EmptyState
          picture={<VehicleIcon type="scooter" size={64} shape="circle" />}
          title={t('planner.emptyGarage.title')}
          message={t('planner.emptyGarage.message')}
        >
          <Button
            variant="tonal"
            shape="pill"
            label={t('planner.emptyGarage.openGarage')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Garage' })}
          />
        </EmptyState>
      </View>
    </ScrollView>
  );
}
