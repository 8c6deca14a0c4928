import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { setDepartureAt, useDraftField } from '@/entities/trip';
import { Chip, Divider, OptionRow, Overlay, SheetPanel, Text } from '@/shared/ui';

import { listDepartureDays } from '../../model/departureTimes';
import { HourGrid } from './HourGrid';

export function DeparturePicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormatter();
  const departureAt = useDraftField('departureAt');
  const departureMs = departureAt === null ? null : Date.parse(departureAt);
  const [days] = useState(() => listDepartureDays(Date.now()));
  const [selectedDay, setSelectedDay] = useState(
    days.find((day) => departureMs !== null && isSameDay(day.startMs, departureMs)) ?? days[0]
  );

  function chooseDeparture(nextDepartureAt: string | null): void {
    setDepartureAt(nextDepartureAt);
    onClose();
  }

  return (
    <Overlay onClose={onClose}>
      <SheetPanel title={t('planner.departure.title')} onClose={onClose}>
        <OptionRow
          icon="clock-fast"
          title={t('planner.departure.now')}
          isSelected={departureAt === null}
          onPress={() => chooseDeparture(null)}
        />
        <Divider />
        <Text variant="footnote" color="textSecondary" className="pb-1.5 pt-3">
          {t('planner.departure.hint')}
        </Text>
        <View className="flex-row flex-wrap gap-x-1.5 pb-2">
          {days.map((day) => (
            <Chip
              key={day.startMs}
              label={formatDayLabel(day.startMs)}
              isSelected={day === selectedDay}
              onPress={() => setSelectedDay(day)}
            />
          ))}
        </View>
        <HourGrid
          hours={selectedDay?.hours ?? []}
          selectedMs={departureMs}
          onSelect={(timeMs) => chooseDeparture(new Date(timeMs).toISOString())}
        />
      </SheetPanel>
    </Overlay>
  );
}
