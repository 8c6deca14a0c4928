import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftTrip, useResults } from '@/entities/trip';
import { PlanErrorBanner, usePlanTrip } from '@/features/plan-trip';
import { useAppNavigation } from '@/shared/navigation';
import { Banner, Chip } from '@/shared/ui';

import { usePlanSubmission } from '../../model/usePlanSubmission';
import { ResultCard } from './ResultCard';

/** Shows the last plan's error, else its result, else the name of the saved trip that is open. */
export function PlanOutcome(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { state } = usePlanTrip();
  const submitPlan = usePlanSubmission();
  const results = useResults();
  const { trip, hasChanges } = useDraftTrip();
  const tripName =
    trip && (hasChanges ? t('planner.result.editedTrip', { name: trip.name }) : trip.name);

  function openResults(): void {
    navigation.navigate('RouteResults');
  }

  if (state.status === 'error') {
    return (
      <PlanErrorBanner onRetry={submitPlan}>
        {results && (
          <Chip variant="surface" label={t('planner.result.showEarlier')} onPress={openResults} />
        )}
      </PlanErrorBanner>
    );
  }
  if (results) return <ResultCard results={results} tripName={tripName} onPress={openResults} />;
  if (tripName === null) return null;
  return (
    <Banner
      tone="primary"
      icon="bookmark"
      title={tripName}
      message={t('planner.result.notPlanned')}
    />
  );
}
