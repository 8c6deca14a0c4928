import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { VehicleIcon } from '@/entities/vehicle';
import { useAppNavigation } from '@/shared/navigation';
import { Button, EmptyState, OfflineBanner } from '@/shared/ui';

import type { SheetLayout } from '../model/useSheetLayout';

export function EmptyGarage({ sheet }: { sheet: SheetLayout }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: sheet.hiddenHeight }}>
      <View className="pb-2" onLayout={sheet.measureSection('emptyGarage')}>
        <OfflineBanner className="mx-4" />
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
