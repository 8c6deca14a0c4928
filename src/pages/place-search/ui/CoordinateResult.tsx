import type { Coordinate, Place } from '@arrivolt/core';
import type { ReactElement } from 'react';

import { usePlaceAt } from '../model/usePlaceAt';
import { PlaceAttribution } from './PlaceAttribution';
import { PlaceRow } from './PlaceRow';

interface CoordinateResultProps {
  coordinate: Coordinate;
  onSelect: (place: Place) => void;
}

export function CoordinateResult({ coordinate, onSelect }: CoordinateResultProps): ReactElement {
  const { place, description } = usePlaceAt(coordinate);
  return (
    <>
      <PlaceRow place={place} subtitle={description} icon="crosshairs" onSelect={onSelect} />
      <PlaceAttribution />
    </>
  );
}
