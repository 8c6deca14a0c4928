import type { Waypoint } from '@arrivolt/core';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { WaypointBadge } from '@/entities/route';
import { useDraftField } from '@/entities/trip';
import { useColors } from '@/shared/theme';

import { WaypointButton } from './WaypointButton';

type OriginText = Omit<ComponentProps<typeof WaypointButton>, 'target' | 'badge'>;

function getOriginText(
  origin: Waypoint | null,
  isCurrentLocation: boolean,
  t: TFunction
): OriginText {
  if (origin === null) return { title: t('planner.origin.choose'), titleColor: 'primary' };

  const { label, secondaryLabel } = origin;
  const accessibilityLabel = t('planner.origin.label', { place: label });
  if (!isCurrentLocation) return { title: label, subtitle: secondaryLabel, accessibilityLabel };

  const subtitle = [label, secondaryLabel].filter(Boolean).join(', ');
  return { title: t('planning.currentLocation'), subtitle, accessibilityLabel };
}

export function OriginRow({ isLocating }: { isLocating: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const origin = useDraftField('origin');
  const isCurrentLocation = useDraftField('originLocatedAt') !== null;
  const text = getOriginText(origin, isCurrentLocation, t);
  return (
    <View className="flex-row items-center gap-2 rounded-t-card border-x border-t border-border pr-3.5">
      <WaypointButton
        {...text}
        target={{ kind: 'origin' }}
        badge={<WaypointBadge kind="origin" />}
        subtitle={isLocating ? t('planner.origin.locating') : text.subtitle}
      />
      {isLocating && <ActivityIndicator color={colors.primary} />}
    </View>
  );
}
