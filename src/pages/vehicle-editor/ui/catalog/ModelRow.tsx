import { getTypicalRangeM } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { type CatalogModel, getCatalogModelName, VehicleIcon } from '@/entities/vehicle';
import { useHasLargeText } from '@/shared/lib';
import { QuantityText, RowContent } from '@/shared/ui';

interface ModelRowProps {
  model: CatalogModel;
  onSelect: (model: CatalogModel) => void;
}

export function ModelRow({ model, onSelect }: ModelRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCapacity, formatDistance, formatSpeed } = useFormatter();
  const hasLargeText = useHasLargeText();
  const figures = `${formatCapacity(model.capacityKwh).text} · ${formatSpeed(model.topSpeedKmh).text}`;
  const range = formatDistance(getTypicalRangeM(model), 0);
  return (
    <Pressable
      role="button"
      aria-label={t('catalog.modelLabel', {
        name: getCatalogModelName(model),
        figures,
        range: range.text,
      })}
      onPress={() => onSelect(model)}
      className="py-1 active:opacity-60"
    >
      <RowContent
        leading={!hasLargeText && <VehicleIcon type={model.type} tone="neutral" />}
        title={model.model}
        subtitle={figures}
      >
        <QuantityText quantity={range} />
      </RowContent>
    </Pressable>
  );
}
