import type { Coordinate } from '@arrivolt/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getDraftWaypoints, useDraft } from '@/entities/trip';
import { useDependencies } from '@/shared/dependencies';
import { useLayoutHeight } from '@/shared/lib';
import type { PageProps } from '@/shared/navigation';
import { shadows } from '@/shared/theme';
import { BackButton, Text } from '@/shared/ui';
import { createWaypointMarkers } from '@/widgets/route-map';

import { getPickerCamera } from '../model/pickerCamera';
import { usePlaceSelection } from '../model/usePlaceSelection';
import { CenterPin } from './CenterPin';
import { EmptyPanel, PlacePanel } from './PickerPanel';
import { WaypointErrorBanner } from './WaypointErrorBanner';

const ESTIMATED_PANEL_HEIGHT = 190;

export function MapPickerPage({ route }: PageProps<'MapPicker'>): ReactElement {
  const { target } = route.params;
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const insets = useSafeAreaInsets();
  const { waypointError, selectPlace, clearErrors } = usePlaceSelection(target);
  const [panelHeight, handlePanelLayout] = useLayoutHeight(ESTIMATED_PANEL_HEIGHT);
  const draft = useDraft();
  const [initialCamera] = useState(() => getPickerCamera(draft, target));
  const [pannedCenter, setPannedCenter] = useState<Coordinate | null>(null);
  const center = pannedCenter ?? initialCamera?.center;

  return (
    <View className="flex-1 bg-map-land">
      <MapView
        camera={pannedCenter ? null : initialCamera}
        markers={createWaypointMarkers(getDraftWaypoints(draft), t)}
        lines={[]}
        topInset={insets.top}
        bottomInset={panelHeight}
        onGestureEnd={(nextCenter) => {
          setPannedCenter(nextCenter);
          clearErrors();
        }}
      />
      <View
        className="pointer-events-none absolute inset-x-0 items-center justify-center"
        style={{ top: insets.top, bottom: panelHeight }}
      >
        <CenterPin />
      </View>
      <View className="absolute inset-x-4 gap-2 pt-2" style={{ top: insets.top }}>
        <View className="flex-row gap-2">
          <BackButton variant="floating" />
          <View
            className="shrink justify-center rounded-sheet bg-surface px-4 py-1"
            style={shadows.floating}
          >
            <Text role="heading" variant="footnoteStrong">
              {t('placeSearch.picker.hint')}
            </Text>
          </View>
        </View>
        <WaypointErrorBanner error={waypointError} />
      </View>
      <View className="absolute inset-x-0 bottom-0" onLayout={handlePanelLayout}>
        {center ? <PlacePanel center={center} onSelect={selectPlace} /> : <EmptyPanel />}
      </View>
    </View>
  );
}
