import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/shared/ui';

interface TripWriteOptions<Input> {
  /** Resolves to false when the change could not be persisted. */
  writeTrip: (input: Input) => Promise<boolean>;
  successMessage: string;
  onSuccess: () => void;
}

interface TripWrite<Input> {
  startWrite: (input: Input) => void;
  isPending: boolean;
  hasFailed: boolean;
}

export function useTripWrite<Input>({
  writeTrip,
  successMessage,
  onSuccess,
}: TripWriteOptions<Input>): TripWrite<Input> {
  const { mutate, isPending, data } = useMutation({
    mutationFn: (input: Input) => writeTrip(input),
    onSuccess(isPersisted) {
      if (!isPersisted) return;
      showToast(successMessage);
      onSuccess();
    },
  });
  return { startWrite: mutate, isPending, hasFailed: data === false };
}
