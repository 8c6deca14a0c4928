import { DEFAULT_CONNECTORS } from '@arrivolt/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';

import { useFigure } from './useFigure';
import type { VehicleFormValues } from './vehicleFormValues';

/** Returns the plugs and the charger power on one line: "Any AC plug · 3 kW". */
export function useChargingSummary(): string {
  const { t } = useTranslation();
  const { formatPower } = useFormatter();
  const connectors = useWatch<VehicleFormValues, 'connectors'>({ name: 'connectors' });
  const chargerPowerKw = useFigure('chargerPowerKw');

  const hasEveryAcPlug = DEFAULT_CONNECTORS.every((connector) => connectors.includes(connector));
  const namedConnectors = hasEveryAcPlug
    ? connectors.filter((connector) => !DEFAULT_CONNECTORS.includes(connector))
    : connectors;

  const parts: string[] = namedConnectors.map((connector) => t(`vehicle.connectors.${connector}`));
  if (hasEveryAcPlug) parts.unshift(t('vehicleEditor.charging.anyAcPlug'));
  if (chargerPowerKw !== null) parts.push(formatPower(chargerPowerKw).text);
  return parts.join(' · ');
}
