import type { Waypoint } from '@arrivolt/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WaypointBadge } from '@/entities/route';
import { removeStop } from '@/entities/trip';
import { shadows } from '@/shared/theme';
import { IconButton } from '@/shared/ui';

import { showWaypointError } from '../../model/stopActions';
import { useStopSubtitle } from '../../model/useStopSubtitle';
import { DragHandle } from './DragHandle';
import { WaypointButton } from './WaypointButton';

interface StopRowProps {
  stop: Waypoint;
  index: number;
  isDragging: boolean;
  onDragStart: () => void;
}

export function StopRow({ stop, index, isDragging, onDragStart }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = useStopSubtitle(stop);
  return (
    <View
      className={clsx('border-x border-border bg-surface', isDragging && 'rounded-control')}
      style={isDragging ? shadows.floating : undefined}
    >
      <View className={clsx('mx-3.5 h-px', !isDragging && 'bg-border')} />
      <View className="flex-row items-center pr-1">
        <WaypointButton
          target={{ kind: 'stop', stopId: stop.id }}
          badge={<WaypointBadge kind="stop" number={stop.order} />}
          title={stop.label}
          subtitle={subtitle}
          subtitleColor={stop.chargeTargetPct === null ? 'textSecondary' : 'success'}
          accessibilityLabel={t('planner.stop.label', { number: stop.order, place: stop.label })}
        />
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel={t('planner.stop.remove', { place: stop.label })}
          onPress={() => showWaypointError(removeStop(stop.id))}
        />
        <DragHandle label={stop.label} index={index} onDragStart={onDragStart} />
      </View>
    </View>
  );
}
