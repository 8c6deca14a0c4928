import type { Place } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DividedRows } from '@/shared/ui';

import { PlaceAttribution } from './PlaceAttribution';
import { PlaceRow } from './PlaceRow';

interface PlaceListProps {
  places: readonly Place[];
  recentPlaces: readonly Place[];
  onSelect: (place: Place) => void;
}

export function PlaceList({ places, recentPlaces, onSelect }: PlaceListProps): ReactElement {
  return (
    <View className="gap-3">
      <View>
        <DividedRows>
          {places.map((place) => (
            <PlaceRow
              key={`${place.label} ${place.lat} ${place.lng}`}
              place={place}
              icon={recentPlaces.includes(place) ? 'history' : 'map-marker-outline'}
              onSelect={onSelect}
            />
          ))}
        </DividedRows>
      </View>
      <PlaceAttribution />
    </View>
  );
}
