import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findCatalogModel, getCatalogModelName, VehicleIcon } from '@/entities/vehicle';
import { useAppNavigation } from '@/shared/navigation';
import { ActionRow, Card, IconButton, IconTile } from '@/shared/ui';

import type { VehicleFormValues } from '../../model/vehicleFormValues';

export function ModelCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { field } = useController<VehicleFormValues, 'catalogModelId'>({ name: 'catalogModelId' });
  const model = findCatalogModel(field.value);

  function openCatalog(): void {
    navigation.navigate('ModelCatalog');
  }

  if (!model) {
    return (
      <Card className="px-4 py-1">
        <ActionRow
          leading={<IconTile icon="magnify" />}
          title={t('vehicleEditor.model.custom')}
          subtitle={t('vehicleEditor.model.customHint')}
          trailingIcon="chevron-right"
          onPress={openCatalog}
        />
      </Card>
    );
  }
  return (
    <Card className="flex-row items-center py-1 pl-4 pr-1">
      <View className="flex-1">
        <ActionRow
          leading={<VehicleIcon type={model.type} />}
          title={getCatalogModelName(model)}
          subtitle={t('vehicleEditor.model.catalogHint')}
          onPress={openCatalog}
        />
      </View>
      <IconButton
        icon="close-circle"
        color="textDisabled"
        accessibilityLabel={t('vehicleEditor.model.clear')}
        onPress={() => field.onChange(null)}
      />
    </Card>
  );
}
