import { getDistanceM, type Place } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { getCompactFractionDigits } from '@/entities/route';
import { useDraft } from '@/entities/trip';
import { type IconName, IconTile, RowContent, Text } from '@/shared/ui';

interface PlaceRowProps {
  place: Place;
  icon: IconName;
  subtitle?: string;
  onSelect: (place: Place) => void;
}

/** Shows the straight-line distance from the trip's origin. */
export function PlaceRow({
  place,
  icon,
  subtitle = place.secondaryLabel,
  onSelect,
}: PlaceRowProps): ReactElement {
  const { formatDistance } = useFormatter();
  const { origin } = useDraft();
  const distanceM = origin ? getDistanceM(origin, place) : 0;
  const fractionDigits = getCompactFractionDigits(distanceM);
  const distance = distanceM > 0 ? formatDistance(distanceM, fractionDigits).text : null;
  return (
    <Pressable
      role="button"
      aria-label={[place.label, subtitle, distance].filter(Boolean).join(', ')}
      onPress={() => onSelect(place)}
      className="-mx-4 px-4 py-0.5 active:bg-surface-variant"
    >
      <RowContent
        leading={<IconTile icon={icon} tone="neutral" shape="circle" />}
        title={place.label}
        subtitle={subtitle}
      >
        <Text variant="footnote" color="textSecondary">
          {distance}
        </Text>
      </RowContent>
    </Pressable>
  );
}
