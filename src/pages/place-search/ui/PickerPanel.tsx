import type { Coordinate, Place } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBottomInset } from '@/shared/lib';
import { shadows } from '@/shared/theme';
import { Button, IconTile, Text } from '@/shared/ui';

import { usePlaceAt } from '../model/usePlaceAt';
import { PlaceAttribution } from './PlaceAttribution';

interface PanelProps {
  title: string;
  description: string;
  onConfirm?: () => void;
}

interface PlacePanelProps {
  center: Coordinate;
  onSelect: (place: Place) => void;
}

/** Its texts do not wrap: a change of height would move the pin off the chosen point. */
function Panel({ title, description, onConfirm }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  return (
    <View
      className="gap-4 rounded-t-sheet bg-surface px-4 pt-5"
      style={[shadows.floating, { paddingBottom: bottomInset }]}
    >
      <View accessible aria-live="polite" className="flex-row items-center gap-3">
        <IconTile icon="map-marker-outline" shape="circle" size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="title" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {description}
          </Text>
        </View>
      </View>
      <View className="items-center gap-2">
        <Button
          label={t('placeSearch.picker.confirm')}
          isDisabled={!onConfirm}
          onPress={() => onConfirm?.()}
          className="self-stretch"
        />
        <PlaceAttribution />
      </View>
    </View>
  );
}

export function PlacePanel({ center, onSelect }: PlacePanelProps): ReactElement {
  const { place, description } = usePlaceAt(center);
  return <Panel title={place.label} description={description} onConfirm={() => onSelect(place)} />;
}

export function EmptyPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel
      title={t('placeSearch.picker.emptyTitle')}
      description={t('placeSearch.picker.emptyMessage')}
    />
  );
}
