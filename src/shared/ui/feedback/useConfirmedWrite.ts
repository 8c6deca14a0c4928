import { useMutation } from '@tanstack/react-query';

import { showToast } from './toastStore';

interface ConfirmedWriteOptions<Input> {
  /** Resolves to false when the change could not be persisted. */
  writeChange: (input: Input) => Promise<boolean>;
  successMessage: string;
  onSuccess: () => void;
}

interface ConfirmedWrite<Input> {
  startWrite: (input: Input) => void;
  isPending: boolean;
  hasFailed: boolean;
}

/** Shows `successMessage` and calls `onSuccess` only after the change is persisted. */
export function useConfirmedWrite<Input>({
  writeChange,
  successMessage,
  onSuccess,
}: ConfirmedWriteOptions<Input>): ConfirmedWrite<Input> {
  const { mutate, isPending, data } = useMutation({
    mutationFn: (input: Input) => writeChange(input),
    onSuccess(isPersisted) {
      if (!isPersisted) return;
      showToast(successMessage);
      onSuccess();
    },
  });
  return { startWrite: mutate, isPending, hasFailed: data === false };
}
