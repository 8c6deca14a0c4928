import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { DataAttribution } from '@/entities/route';
import type { TripResults } from '@/entities/trip';
import { usePlanTrip } from '@/features/plan-trip';
import { ActionBar, OfflineBanner } from '@/shared/ui';
import { RouteWarnings } from '@/widgets/route-warnings';

import { useScrollToTopOn } from '../model/useScrollToTopOn';
import { Disclaimer } from './Disclaimer';
import { PastDepartureWarning } from './PastDepartureWarning';
import { ReplanStatus } from './ReplanStatus';
import { RideActions } from './RideActions';
import { Timeline } from './timeline/Timeline';
import { TripSummaryCard } from './TripSummaryCard';

/** The screen width, at a font scale of 1, that both buttons need in one row. */
const MIN_PINNED_ACTIONS_WIDTH = 320;

export function TripDetailContent({ results }: { results: TripResults }): ReactElement {
  const { status } = usePlanTrip().state;
  const scrollViewRef = useScrollToTopOn(status === 'loading');
  const { width, fontScale } = useWindowDimensions();
  const areActionsPinned = width / fontScale >= MIN_PINNED_ACTIONS_WIDTH;

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        // The save dialog is a descendant, so its first tap would only close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-4 py-1"
      >
        <OfflineBanner />
        {status !== 'idle' && <ReplanStatus results={results} />}
        <TripSummaryCard results={results} />
        {status !== 'loading' && (
          <>
            <RouteWarnings results={results} />
            <PastDepartureWarning results={results} />
          </>
        )}
        <Timeline results={results} />
        {!areActionsPinned && <RideActions results={results} />}
        <DataAttribution />
      </ScrollView>
      <ActionBar>
        <Disclaimer />
        {areActionsPinned && (
          <View className="flex-row gap-2">
            <RideActions results={results} />
          </View>
        )}
      </ActionBar>
    </>
  );
}
