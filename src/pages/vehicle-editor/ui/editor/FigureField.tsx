import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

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
  const { setFocus } = useFormContext<VehicleFormValues>();
  const fieldProps = useFigureField(name);
  return (
    <TextField
      label={label}
      hint={hint}
      inputMode="decimal"
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName && (() => setFocus(nextName))}
      {...fieldProps}
    />
  );
}
