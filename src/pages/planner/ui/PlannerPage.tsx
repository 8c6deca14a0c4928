import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveVehicle } from '@/entities/vehicle';
import { IconButton } from '@/shared/ui';
import { MapSheet } from '@/widgets/route-map';

import { useDraftLifecycle } from '../model/useDraftLifecycle';
import { useOriginLocator } from '../model/useOriginLocator';
import { useSheetLayout } from '../model/useSheetLayout';
import { DraftMap } from './DraftMap';
import { EmptyGarage } from './EmptyGarage';
import { Itinerary } from './itinerary/Itinerary';
import { NewTripButton } from './NewTripButton';
import { SummaryChips } from './options/SummaryChips';
import { PlanBar } from './PlanBar';
import { SheetViewport } from './SheetViewport';
import { VehicleChip } from './VehicleChip';

const TOOLBAR_HEIGHT = 52;

export function PlannerPage(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const vehicle = useActiveVehicle();
  const locator = useOriginLocator();
  const topInset = insets.top + TOOLBAR_HEIGHT;
  const sheet = useSheetLayout(topInset);
  useDraftLifecycle();

  return (
    <View className="flex-1 overflow-hidden">
      <DraftMap
        topInset={topInset}
        bottomInset={sheet.isExpanded ? sheet.expandedHeight : sheet.collapsedHeight}
      />
      {vehicle && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 flex-row items-end justify-between gap-2"
          style={{ top: insets.top, height: TOOLBAR_HEIGHT }}
        >
          <VehicleChip vehicle={vehicle} />
          <NewTripButton />
        </View>
      )}
      {vehicle && !sheet.isExpanded && (
        <View className="absolute right-4 pb-3" style={{ bottom: sheet.collapsedHeight }}>
          <IconButton
            icon="crosshairs-gps"
            variant="floating"
            accessibilityLabel={t('planner.origin.locate')}
            isDisabled={locator.isLocating}
            onPress={locator.locateOrigin}
          />
        </View>
      )}
      <MapSheet
        snapPoints={sheet.snapPoints}
        index={sheet.isExpanded ? 1 : 0}
        // `onChange` alone would wait until the spring has settled.
        onAnimate={(_fromIndex, toIndex) => sheet.handleSnap(toIndex)}
        onChange={sheet.handleSnap}
      >
        <SheetViewport hiddenHeights={sheet.hiddenHeights}>
          {vehicle ? (
            <Itinerary sheet={sheet} locator={locator} />
          ) : (
            <EmptyGarage onLayout={sheet.measureSection('emptyGarage')} />
          )}
        </SheetViewport>
      </MapSheet>
      <View className="absolute inset-x-0 bottom-0 bg-surface">
        {sheet.showsChips && (
          <SummaryChips
            onShowOptions={sheet.showOptions}
            onLayout={sheet.measureSection('chips')}
          />
        )}
        <PlanBar onLayout={sheet.measureSection('planBar')} />
      </View>
    </View>
  );
}
