import type { Coordinate, Place } from '@arrivolt/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/entities/preferences';
import { createUnnamedPlace, fetchPlaceAt } from '@/shared/api';
import { useDependencies } from '@/shared/dependencies';

interface PlaceLookup {
  /** Unnamed until the lookup succeeds, so the rider never has to wait for it. */
  place: Place;
  description: string;
}

export function usePlaceAt({ lat, lng }: Coordinate): PlaceLookup {
  const { t } = useTranslation();
  const { api } = useDependencies();
  const request = { lat, lng, language: usePreferences().language };
  const unnamedPlace = createUnnamedPlace(request);
  const { data: place } = useQuery({
    queryKey: ['placeAt', request],
    queryFn: () => fetchPlaceAt(request, api),
  });

  if (!place) return { place: unnamedPlace, description: t('placeSearch.lookingUpName') };
  const isNamed = place.label !== unnamedPlace.label;
  return { place, description: isNamed ? unnamedPlace.label : t('placeSearch.unnamedPoint') };
}
