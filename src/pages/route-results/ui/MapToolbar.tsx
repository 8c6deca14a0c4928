import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/shared/ui';

import type { ResultsView } from '../model/useResultsView';
import { BatteryChip } from './BatteryChip';

export function MapToolbar({ view }: { view: ResultsView }): ReactElement | null {
  const top = useSafeAreaInsets().top + 8;
  if (view.mode === 'recalculation') return null;
  return (
    <>
      <View className="absolute left-4" style={{ top }}>
        <BackButton variant="floating" />
      </View>
      {view.mode === 'overview' && (
        <View className="absolute right-4" style={{ top }}>
          <BatteryChip
            startChargePct={view.results.request.startChargePct}
            onPress={view.openSliders}
          />
        </View>
      )}
    </>
  );
}
