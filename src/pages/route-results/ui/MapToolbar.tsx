import type { ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/shared/ui';

import type { ResultsView } from '../model/useResultsView';
import { BatteryChip } from './BatteryChip';

interface MapToolbarProps {
  view: ResultsView;
  onChipLayout: (event: LayoutChangeEvent) => void;
}

export function MapToolbar({ view, onChipLayout }: MapToolbarProps): ReactElement | null {
  const top = useSafeAreaInsets().top + 8;
  if (view.mode === 'recalculation') return null;
  return (
    <>
      <View className="absolute left-4" style={{ top }}>
        <BackButton variant="floating" />
      </View>
      {view.mode === 'overview' && (
        <View className="absolute right-4" style={{ top }} onLayout={onChipLayout}>
          <BatteryChip
            startChargePct={view.results.request.startChargePct}
            onPress={view.openSliders}
          />
        </View>
      )}
    </>
  );
}
