import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionBar } from '@/shared/ui';
import { MapSheet } from '@/widgets/route-map';

import type { ResultsView } from '../model/useResultsView';
import { useSheetLayout } from '../model/useSheetLayout';
import { useToolbarWidths } from '../model/useToolbarWidths';
import { MapToolbar } from './MapToolbar';
import { PlanProgress } from './PlanProgress';
import { RecalculationPreview } from './RecalculationPreview';
import { ResultsActions } from './ResultsActions';
import { ResultsMap } from './ResultsMap';
import { RouteOverview } from './RouteOverview';

export function ResultsLayout({ view }: { view: ResultsView }): ReactElement {
  const sheet = useSheetLayout(view);
  const [toolbarWidths, handleChipLayout] = useToolbarWidths();
  return (
    <View className="flex-1 overflow-hidden">
      <ResultsMap
        results={view.mode === 'loading' ? null : view.results}
        topInset={sheet.mapTopInset}
        toolbarWidths={view.mode === 'recalculation' ? undefined : toolbarWidths}
        bottomInset={sheet.visibleHeight}
      />
      <MapToolbar view={view} onChipLayout={handleChipLayout} />
      <MapSheet snapPoints={sheet.snapPoints} onChange={sheet.setSnapIndex}>
        {/* The key resets the scroll position for each mode. */}
        <ScrollView key={view.mode} showsVerticalScrollIndicator={false} className="flex-1">
          <View
            className="px-4"
            style={{ marginBottom: sheet.hiddenHeight }}
            onLayout={sheet.handleContentLayout}
          >
            {view.mode === 'loading' && <PlanProgress step={view.step} />}
            {view.mode === 'overview' && <RouteOverview results={view.results} />}
            {view.mode === 'recalculation' && <RecalculationPreview results={view.results} />}
          </View>
        </ScrollView>
      </MapSheet>
      <ActionBar className="absolute inset-x-0 bottom-0" onLayout={sheet.handleActionBarLayout}>
        <ResultsActions view={view} />
      </ActionBar>
    </View>
  );
}
