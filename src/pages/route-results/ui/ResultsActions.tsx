import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSelectedRoute, setReservePct, setStartChargePct } from '@/entities/trip';
import { BatterySliders } from '@/features/plan-trip';
import { Button } from '@/shared/ui';

import type { ResultsView } from '../model/useResultsView';
import { RouteActions } from './RouteActions';

/** The sliders are in the action bar, so that a banner that appears cannot move them. */
export function ResultsActions({ view }: { view: ResultsView }): ReactElement {
  const { t } = useTranslation();
  switch (view.mode) {
    case 'loading':
      return <Button variant="secondary" label={t('common.cancel')} onPress={view.cancelPlan} />;
    case 'overview':
      return <RouteActions isReachable={getSelectedRoute(view.results).status !== 'unreachable'} />;
    case 'recalculation':
      return (
        <View>
          <BatterySliders
            startChargePct={view.results.request.startChargePct}
            reservePct={view.results.request.reservePct}
            onStartChargeChange={setStartChargePct}
            onReserveChange={setReservePct}
          />
          <Button label={t('common.done')} onPress={view.closeSliders} />
        </View>
      );
  }
}
