import { findRepeatedWaypointIndex, MAX_STOP_COUNT } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { addStop, useDraftField } from '@/entities/trip';
import { useAppNavigation } from '@/shared/navigation';
import { Divider, Icon, Text } from '@/shared/ui';

import { showWaypointError } from '../../model/stopActions';

function AddButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const origin = useDraftField('origin');
  const stops = useDraftField('stops');
  const canReturn =
    origin !== null && findRepeatedWaypointIndex([origin, ...stops, origin]) === null;
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Pressable
        role="button"
        aria-label={t('planner.stop.add')}
        onPress={() => navigation.navigate('PlaceSearch', { target: { kind: 'newStop' } })}
        className="min-h-[46px] max-w-full grow flex-row items-center gap-3 active:opacity-60"
      >
        <Icon name="plus" size={24} color="primary" />
        <Text variant="bodyStrong" color="primary" className="shrink">
          {t('planner.stop.add')}
        </Text>
      </Pressable>
      {canReturn && (
        <Pressable
          role="button"
          aria-label={t('planner.stop.addReturn')}
          onPress={() => showWaypointError(addStop(origin))}
          className="min-h-[46px] flex-row items-center gap-1 active:opacity-60"
        >
          <Icon name="keyboard-return" size={18} />
          <Text variant="footnote" color="textSecondary">
            {t('planner.stop.addReturn')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function AddStopRow(): ReactElement {
  const { t } = useTranslation();
  const isFull = useDraftField('stops').length === MAX_STOP_COUNT;
  return (
    <View className="rounded-b-card border-x border-b border-border px-3.5">
      <Divider />
      {isFull ? (
        <Text variant="footnote" color="textSecondary" className="py-3.5 text-center">
          {t('planning.waypointError.tooManyStops')}
        </Text>
      ) : (
        <AddButtons />
      )}
    </View>
  );
}
