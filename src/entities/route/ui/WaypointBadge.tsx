import type { Waypoint } from '@arrivolt/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/ui';

const CONTAINER_CLASSES: Record<Waypoint['kind'], string> = {
  origin: 'bg-primary-container',
  stop: 'bg-text',
  charge: 'bg-success-graphic',
};

interface WaypointBadgeProps {
  kind: Waypoint['kind'];
  /** Shown when `kind` is `stop`. */
  number?: number;
}

/** Decorative: the row beside it carries the accessibility label. */
export function WaypointBadge({ kind, number }: WaypointBadgeProps): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx('h-6 w-6 items-center justify-center rounded-full', CONTAINER_CLASSES[kind])}
    >
      {kind === 'origin' && <View className="h-2.5 w-2.5 rounded-full bg-primary" />}
      {kind === 'charge' && <Icon name="lightning-bolt" size={16} color="surface" />}
      {kind === 'stop' && (
        <Text variant="footnoteStrong" color="surface" allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}
