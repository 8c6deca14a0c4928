import { RESERVE_RANGE_PCT, START_CHARGE_RANGE_PCT } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSelectedRoute, setReservePct, setStartChargePct } from '@/entities/trip';
import { Button, PercentSlider } from '@/shared/ui';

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
          <PercentSlider
            label={t('planning.startCharge')}
            valuePct={view.results.request.startChargePct}
            rangePct={START_CHARGE_RANGE_PCT}
            color="successGraphic"
            onChange={setStartChargePct}
          />
          <PercentSlider
            label={t('planning.reserve')}
            valuePct={view.results.request.reservePct}
            rangePct={RESERVE_RANGE_PCT}
            color="warningGraphic"
            onChange={setReservePct}
          />
          <Button label={t('common.done')} onPress={view.closeSliders} />
        </View>
      );
  }
}
