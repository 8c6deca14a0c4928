import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, RowContent } from '@/shared/ui';

import { useChargingSummary } from '../../model/useChargingSummary';
import { ConnectorChips } from './ConnectorChips';
import { FigureField } from './FigureField';

interface ChargingSectionProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function ChargingSection({ isExpanded, onToggle }: ChargingSectionProps): ReactElement {
  const { t } = useTranslation();
  const summary = useChargingSummary();
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        className="active:opacity-60"
      >
        <RowContent
          icon="power-plug-outline"
          title={t('vehicleEditor.charging.title')}
          subtitle={summary}
        >
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textDisabled" />
        </RowContent>
      </Pressable>
      {isExpanded && (
        <View className="gap-2 pb-4 pt-1">
          <ConnectorChips />
          <FigureField
            name="chargerPowerKw"
            label={t('vehicleEditor.charging.power')}
            hint={t('vehicleEditor.charging.powerHint')}
          />
        </View>
      )}
    </>
  );
}
