import type { Place } from '@arrivolt/core';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/shared/ui';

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
        {places.map((place, index) => (
          <Fragment key={`${place.label} ${place.lat} ${place.lng}`}>
            {index > 0 && <Divider />}
            <PlaceRow
              place={place}
              icon={recentPlaces.includes(place) ? 'history' : 'map-marker-outline'}
              onSelect={onSelect}
            />
          </Fragment>
        ))}
      </View>
      <PlaceAttribution />
    </View>
  );
}
