import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { type AccountErrorReason, getErrorReason } from './accountError';

interface AuthFormOptions<Values> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (values: Values) => Promise<void>;
}

interface AuthForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  isPending: boolean;
  errorReason: AccountErrorReason | null;
  /** The values of the request that succeeded. */
  acceptedValues: Values | null;
  submitForm: () => void;
  clearErrors: () => void;
}

export function useAuthForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
}: AuthFormOptions<Values>): AuthForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  // Without `gcTime: 0`, the mutation cache would keep the password for 5 minutes.
  const mutation = useMutation({ mutationFn: sendRequest, gcTime: 0 });

  function submitValues(values: Values): void {
    if (mutation.isPending) return;
    Keyboard.dismiss();
    mutation.mutate(values);
  }

  return {
    form,
    isPending: mutation.isPending,
    errorReason: mutation.error && getErrorReason(mutation.error),
    acceptedValues: mutation.isSuccess ? mutation.variables : null,
    submitForm: () => void form.handleSubmit(submitValues)(),
    clearErrors: () => {
      form.clearErrors();
      if (mutation.isError) mutation.reset();
    },
  };
}
