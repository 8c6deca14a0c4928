import { getLoggableLegCount, type Vehicle } from '@arrivolt/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getSelectedRoute, type TripResults } from '@/entities/trip';
import { useAppNavigation } from '@/shared/navigation';

import { evaluateRide, type RideOutcome } from './rideOutcome';
import { type Ride, type RideInput, rideSchema } from './rideSchema';

type RideFormState = { status: 'editing' | 'saved' } | (RideOutcome & { vehicle: Vehicle });

interface RideForm {
  form: UseFormReturn<RideInput, unknown, Ride>;
  state: RideFormState;
  hasUnsavedInput: boolean;
  submitRide: () => void;
  resumeEditing: () => void;
  markSaved: () => void;
}

export function useRideForm(vehicle: Vehicle, results: TripResults): RideForm {
  const navigation = useAppNavigation();
  const [state, setState] = useState<RideFormState>({ status: 'editing' });
  const isSaved = state.status === 'saved';
  const form = useForm({
    resolver: zodResolver(rideSchema),
    defaultValues: {
      legIndex: getLoggableLegCount(getSelectedRoute(results)) - 1,
      startChargePct: String(results.request.startChargePct),
      actualArrivalPct: '',
    },
  });

  // Leaves one render after the save, when the discard prompt no longer intercepts it.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    form,
    state,
    hasUnsavedInput: form.formState.isDirty && !isSaved,
    submitRide: form.handleSubmit((ride) => {
      Keyboard.dismiss();
      setState({ ...evaluateRide(ride, vehicle, results), vehicle });
    }),
    resumeEditing: () => setState({ status: 'editing' }),
    markSaved: () => setState({ status: 'saved' }),
  };
}
