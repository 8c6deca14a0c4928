import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, RowContent } from '@/shared/ui';

import { useChargingSummary } from '../../model/useChargingSummary';
import { ConnectorChips } from './ConnectorChips';
import { FigureField } from './FigureField';

interface ChargingSectionProps {
  isExpanded: boolean;
  onToggle: () => void;
  /** Called when the fields that the rider opened have been laid out. */
  onOpened: () => void;
}

export function ChargingSection({
  isExpanded,
  onToggle,
  onOpened,
}: ChargingSectionProps): ReactElement {
  const { t } = useTranslation();
  const summary = useChargingSummary();
  const isOpeningRef = useRef(false);

  function handlePress(): void {
    isOpeningRef.current = !isExpanded;
    onToggle();
  }

  function handleFieldsLayout(): void {
    if (isOpeningRef.current) onOpened();
    isOpeningRef.current = false;
  }

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={handlePress}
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
        <View className="gap-2 pb-3 pt-1" onLayout={handleFieldsLayout}>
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
