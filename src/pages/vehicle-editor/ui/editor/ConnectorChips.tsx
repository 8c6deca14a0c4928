import { type Connector, CONNECTORS } from '@arrivolt/core';
import { intersection } from 'es-toolkit/array/intersection';
import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, showToast, Text } from '@/shared/ui';

import type { VehicleFormValues } from '../../model/vehicleFormValues';

export function ConnectorChips(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<VehicleFormValues, 'connectors'>({ name: 'connectors' });

  function toggleConnector(connector: Connector): void {
    const connectors = intersection(CONNECTORS, xor(field.value, [connector]));
    if (connectors.length > 0) field.onChange(connectors);
    else showToast(t('vehicleEditor.charging.lastPlug'), 'error');
  }

  return (
    <View>
      <Text variant="footnote" color="textSecondary">
        {t('vehicleEditor.charging.plugs')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {CONNECTORS.map((connector) => {
          const isSelected = field.value.includes(connector);
          return (
            <Chip
              key={connector}
              label={t(`vehicle.connectors.${connector}`)}
              icon={isSelected ? 'check' : 'plus'}
              isSelected={isSelected}
              onPress={() => toggleConnector(connector)}
            />
          );
        })}
      </View>
    </View>
  );
}
