import type { Place } from '@arrivolt/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { clearRecentPlaces, useRecentPlaces } from '@/entities/trip';
import { useIsOffline } from '@/shared/api';
import { DialogOverlay, EmptyState, IconTile, Text } from '@/shared/ui';

import { PlaceList } from './PlaceList';

const EMPTY_STATE_ICONS = { firstUse: 'map-search-outline', offline: 'cloud-off-outline' } as const;

export function RecentPlaces({
  onSelect,
}: {
  onSelect: (place: Place) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const places = useRecentPlaces();
  const emptyState = useIsOffline() ? 'offline' : 'firstUse';
  const [isConfirming, setIsConfirming] = useState(false);

  if (!places) return null;
  if (places.length === 0) {
    return (
      <EmptyState
        picture={<IconTile icon={EMPTY_STATE_ICONS[emptyState]} shape="circle" size={64} />}
        title={t(`placeSearch.${emptyState}.title`)}
        message={t(`placeSearch.${emptyState}.message`)}
      />
    );
  }
  return (
    <View className="-mt-2">
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="footnote" color="textSecondary" className="shrink">
          {t('placeSearch.recent.title')}
        </Text>
        <Pressable
          role="button"
          aria-label={t('placeSearch.recent.clear')}
          onPress={() => setIsConfirming(true)}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <Text variant="footnoteStrong" color="primary">
            {t('common.clear')}
          </Text>
        </Pressable>
      </View>
      <PlaceList places={places} recentPlaces={places} onSelect={onSelect} />
      {isConfirming && (
        <DialogOverlay
          title={t('placeSearch.recent.confirmTitle')}
          message={t('placeSearch.recent.confirmMessage')}
          confirmLabel={t('placeSearch.recent.confirm')}
          isDestructive
          onConfirm={clearRecentPlaces}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
