import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/shared/ui';

import { useDepartureLabel } from '../../model/useDepartureLabel';
import { DeparturePicker } from './DeparturePicker';

export function DepartureRow(): ReactElement {
  const { t } = useTranslation();
  const departureLabel = useDepartureLabel();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ActionRow
        icon="clock-outline"
        title={t('planner.departure.title')}
        value={departureLabel}
        trailingIcon="chevron-right"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <DeparturePicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
