import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSelectedRoute } from '@/entities/trip';
import { Button } from '@/shared/ui';

import type { ResultsView } from '../model/useResultsView';
import { PreviewSliders } from './PreviewSliders';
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
          <PreviewSliders results={view.results} />
          <Button label={t('common.done')} onPress={view.closeSliders} />
        </View>
      );
  }
}
