import type { Connector } from '@arrivolt/core';
import type { TFunction } from 'i18next';

export function getConnectorText(connectors: readonly Connector[], t: TFunction): string {
  return connectors.map((connector) => t(`vehicle.connectors.${connector}`)).join(' / ');
}
