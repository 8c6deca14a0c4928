import { type Connector, MAX_CHARGING_STOP_COUNT } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getConnectorText } from '@/entities/route';
import type { ColorName } from '@/shared/theme';
import { Icon, type IconName, Text } from '@/shared/ui';

import type { ChargingFailure } from '../model/chargingFailure';

const FAILURE_ICONS: Record<ChargingFailure, IconName> = {
  notFound: 'map-marker-off-outline',
  connectorMismatch: 'power-plug-off-outline',
  stopLimitExceeded: 'map-marker-multiple-outline',
  requestFailed: 'cloud-alert-outline',
};

interface ChargingFailureNoteProps {
  failure: ChargingFailure;
  nearbyConnectors: readonly Connector[];
  color: ColorName;
}

export function ChargingFailureNote({
  failure,
  nearbyConnectors,
  color,
}: ChargingFailureNoteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="w-full flex-row gap-1 pb-1">
      <Icon name={FAILURE_ICONS[failure]} size={17} color={color} />
      <Text variant="footnoteStrong" color={color} className="flex-1">
        {t(`routeWarnings.charging.${failure}`, {
          plugs: getConnectorText(nearbyConnectors, t),
          maxStopCount: String(MAX_CHARGING_STOP_COUNT),
        })}
      </Text>
    </View>
  );
}
