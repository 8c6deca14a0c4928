import { MAX_TRIP_NAME_LENGTH, tripPlanSchema } from '@arrivolt/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { type FieldError, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, useConfirmedWrite, WriteDialog } from '@/shared/ui';

const resolver = zodResolver(tripPlanSchema.pick({ name: true }));

interface TripNameDialogProps {
  title: string;
  message?: string;
  /** The field follows it until the rider edits the name. */
  defaultName: string;
  successMessage: string;
  writeTrip: (name: string) => Promise<boolean>;
  onClose: () => void;
  /** Further controls, under the name field. */
  children?: ReactNode;
}

function getNameErrorMessage({ type }: FieldError, t: TFunction): string {
  return type === 'too_big'
    ? t('tripActions.name.tooLong', { max: String(MAX_TRIP_NAME_LENGTH) })
    : t('tripActions.name.required');
}

export function TripNameDialog({
  title,
  message,
  defaultName,
  successMessage,
  writeTrip,
  onClose,
  children,
}: TripNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver,
    values: { name: defaultName },
    resetOptions: { keepDirtyValues: true },
  });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'name' });
  const write = useConfirmedWrite({ writeChange: writeTrip, successMessage, onSuccess: onClose });
  const submitName = handleSubmit(({ name }) => write.startWrite(name));

  return (
    <WriteDialog
      title={title}
      message={message}
      confirmLabel={t('common.save')}
      write={write}
      onConfirm={submitName}
      onCancel={onClose}
    >
      <TextField
        ref={ref}
        label={t('tripActions.name.label')}
        value={value}
        error={error && getNameErrorMessage(error, t)}
        // On a small phone, the keyboard would push further controls out of view.
        autoFocus={!children}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={onChange}
        onSubmitEditing={() => submitName()}
      />
      {children}
    </WriteDialog>
  );
}
