import type { Place } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDraftWaypoints, mergeRecentMatches, useDraft, useRecentPlaces } from '@/entities/trip';
import { Banner, Chip, EmptyState, IconTile } from '@/shared/ui';

import { usePlaceSearch } from '../model/usePlaceSearch';
import { PlaceList } from './PlaceList';
import { PlaceListSkeleton } from './PlaceListSkeleton';

interface SearchResultsProps {
  query: string;
  onSelect: (place: Place) => void;
}

export function SearchResults({ query, onSelect }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const [firstWaypoint = null] = getDraftWaypoints(useDraft());
  const { results, isLoading, hasFailed, retrySearch } = usePlaceSearch(query, firstWaypoint);
  const recentPlaces = useRecentPlaces() ?? [];
  const places = mergeRecentMatches(results, recentPlaces, query);

  if (places.length === 0 && isLoading) return <PlaceListSkeleton />;
  if (places.length === 0 && !hasFailed) {
    return (
      <EmptyState
        picture={
          <IconTile icon="map-marker-question-outline" tone="neutral" shape="circle" size={64} />
        }
        title={t('placeSearch.noMatch.title')}
        message={t('placeSearch.noMatch.message')}
      />
    );
  }
  return (
    <>
      {hasFailed && (
        <Banner
          tone="danger"
          title={t('placeSearch.error.title')}
          message={t('placeSearch.error.message')}
        >
          <Chip variant="surface" icon="refresh" label={t('common.retry')} onPress={retrySearch} />
        </Banner>
      )}
      {places.length > 0 && (
        <PlaceList places={places} recentPlaces={recentPlaces} onSelect={onSelect} />
      )}
    </>
  );
}
