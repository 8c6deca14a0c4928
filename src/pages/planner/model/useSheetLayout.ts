import { sumBy } from 'es-toolkit/math/sumBy';
import { type RefObject, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useDraftField } from '@/entities/trip';
import { useActiveVehicle } from '@/entities/vehicle';
import { SHEET_HANDLE_HEIGHT } from '@/widgets/route-map';

import { getSheetGeometry, type SheetGeometry } from './sheetGeometry';
import type { StopItem } from './useStopDragging';

export interface SheetLayout extends SheetGeometry {
  snapPoints: number[];
  /** The offset of each stop's row in the list, followed by the end of the last row. */
  rowEdges: number[];
  isExpanded: boolean;
  showsChips: boolean;
  listRef: RefObject<FlatList<StopItem> | null>;
  handleSnap: (snapIndex: number) => void;
  showOptions: () => void;
  /** Returns the `onLayout` of a section. A stop's row has the stop's id as `sectionKey`. */
  measureSection: (sectionKey: string) => (event: LayoutChangeEvent) => void;
}

/** Sizes the collapsed sheet to its content, so that the map gets all the remaining space. */
export function useSheetLayout(topInset: number): SheetLayout {
  const frame = useSafeAreaFrame();
  const stops = useDraftField('stops');
  const hasVehicle = useActiveVehicle() !== null;
  // Without an origin, a small phone needs the chips' space for the location banner.
  const hasChips = useDraftField('origin') !== null && hasVehicle;
  const listRef = useRef<FlatList<StopItem>>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [heights, setHeights] = useState<Record<string, number>>({});

  function getHeight(sectionKey: string): number {
    return heights[sectionKey] ?? 0;
  }

  function storeHeight(sectionKey: string, height: number): void {
    // A screen that the navigator hides reports a height of 0.
    if (height > 0) setHeights((currentHeights) => ({ ...currentHeights, [sectionKey]: height }));
  }

  const waypointKeys = ['header', ...stops.map((stop) => stop.id)];
  const rowEdges = waypointKeys.map((_, index) =>
    sumBy(waypointKeys.slice(0, index + 1), getHeight)
  );
  const itineraryKeys = [...waypointKeys, 'actions'];
  const geometry = getSheetGeometry({
    availableHeight: frame.height - topInset,
    handleHeight: SHEET_HANDLE_HEIGHT,
    itineraryHeight: hasVehicle ? sumBy(itineraryKeys, getHeight) : getHeight('emptyGarage'),
    chipsHeight: hasChips ? getHeight('chips') : 0,
    optionsHeight: getHeight('options'),
    planBarHeight: getHeight('planBar'),
  });
  const { collapsedHeight, expandedHeight } = geometry;
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight]
  );

  function handleSnap(snapIndex: number): void {
    if (isExpanded && snapIndex === 0) listRef.current?.scrollToOffset({ offset: 0 });
    setIsExpanded(snapIndex === 1);
  }

  function showOptions(): void {
    setIsExpanded(true);
    listRef.current?.scrollToOffset({ offset: geometry.optionsOffset });
    listRef.current?.flashScrollIndicators();
  }

  return {
    ...geometry,
    snapPoints,
    rowEdges,
    isExpanded,
    showsChips: hasChips && !isExpanded,
    listRef,
    handleSnap,
    showOptions,
    measureSection: (sectionKey) => (event) =>
      storeHeight(sectionKey, event.nativeEvent.layout.height),
  };
}
