import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/shared/ui';

import type { FigureName } from '../../model/numberInput';
import { useFigureField } from '../../model/useFigureField';
import type { VehicleFormValues } from '../../model/vehicleFormValues';

interface FigureFieldProps {
  name: FigureName;
  /** The field that the keyboard's Next key moves to. */
  nextName?: FigureName;
  label: string;
  hint?: string;
}

export function FigureField({ name, nextName, label, hint }: FigureFieldProps): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<VehicleFormValues>();
  const fieldProps = useFigureField(name);
  return (
    <TextField
      label={label}
      hint={hint}
      inputMode="decimal"
      enterKeyHint={nextName ? 'next' : 'done'}
      // The iOS number pad has no such key, and React Native labels its substitute in English.
      inputAccessoryViewButtonLabel={t(nextName ? 'common.next' : 'common.done')}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName && (() => setFocus(nextName))}
      {...fieldProps}
    />
  );
}
