import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { WaypointBadge } from '@/entities/route';
import { type TripDraft, useDraft } from '@/entities/trip';
import { useColors } from '@/shared/theme';

import { WaypointButton } from './WaypointButton';

type OriginText = Omit<ComponentProps<typeof WaypointButton>, 'target' | 'badge'>;

function getOriginText({ origin, originLocatedAt }: TripDraft, t: TFunction): OriginText {
  if (origin === null) return { title: t('planner.origin.choose'), titleColor: 'primary' };

  const { label, secondaryLabel } = origin;
  const accessibilityLabel = t('planner.origin.label', { place: label });
  if (originLocatedAt === null)
    return { title: label, subtitle: secondaryLabel, accessibilityLabel };

  const subtitle = [label, secondaryLabel].filter(Boolean).join(', ');
  return { title: t('planning.currentLocation'), subtitle, accessibilityLabel };
}

export function OriginRow({ isLocating }: { isLocating: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const text = getOriginText(useDraft(), t);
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
