import type { Place } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/entities/preferences';
import { useIsOffline } from '@/shared/api';
import { Banner } from '@/shared/ui';

import { parseCoordinate } from '../model/parseCoordinate';
import { CoordinateResult } from './CoordinateResult';
import { RecentPlaces } from './RecentPlaces';
import { SearchResults } from './SearchResults';

interface SuggestionsProps {
  text: string;
  onSelect: (place: Place) => void;
}

export function Suggestions({ text, onSelect }: SuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const isOffline = useIsOffline();
  const query = text.trim().replace(/\s+/g, ' ');
  if (query === '' || isOffline) return <RecentPlaces onSelect={onSelect} />;

  const parsed = parseCoordinate(query, language);
  if (parsed === null) return <SearchResults query={query} onSelect={onSelect} />;
  if (parsed.status === 'valid') {
    return <CoordinateResult coordinate={parsed.coordinate} onSelect={onSelect} />;
  }
  return (
    <Banner
      tone="warning"
      title={t('placeSearch.outOfRange.title')}
      message={t('placeSearch.outOfRange.message')}
    />
  );
}
