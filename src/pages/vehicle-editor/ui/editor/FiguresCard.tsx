import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/ui';

import { FieldRow } from './FieldRow';
import { FigureField } from './FigureField';
import { NameField } from './NameField';

export function FiguresCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 p-4">
      <NameField />
      <FieldRow>
        <FigureField
          name="capacityKwh"
          nextName="consumptionWhKm"
          label={t('vehicleEditor.capacity')}
        />
        <FigureField
          name="consumptionWhKm"
          nextName="topSpeedKmh"
          label={t('vehicleEditor.consumption')}
        />
      </FieldRow>
      <FieldRow>
        <FigureField name="topSpeedKmh" nextName="massKg" label={t('vehicle.topSpeed')} />
        <FigureField
          name="massKg"
          label={t('vehicleEditor.mass')}
          hint={t('vehicleEditor.massHint')}
        />
      </FieldRow>
    </Card>
  );
}
