import { sumBy } from 'es-toolkit/math';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useDraft } from '@/entities/trip';
import { useActiveVehicle } from '@/entities/vehicle';
import { SHEET_HANDLE_HEIGHT } from '@/widgets/route-map';

import { getSheetGeometry, type SheetGeometry } from './sheetGeometry';

export interface SheetLayout extends SheetGeometry {
  snapPoints: number[];
  planBarHeight: number;
  /** The part of the sheet below the screen, by which its scrolling content must be padded. */
  hiddenHeight: number;
  isExpanded: boolean;
  setIsExpanded: (isExpanded: boolean) => void;
  /** Returns the `onLayout` of a section. A stop's row has the stop's id as `sectionKey`. */
  measureSection: (sectionKey: string) => (event: LayoutChangeEvent) => void;
}

/** Sizes the collapsed sheet to its content, so that the map gets all the remaining space. */
export function useSheetLayout(topInset: number): SheetLayout {
  const frame = useSafeAreaFrame();
  const { stops } = useDraft();
  const hasVehicle = useActiveVehicle() !== null;
  const [isExpanded, setIsExpanded] = useState(false);
  const [heights, setHeights] = useState<Record<string, number>>({});

  function getHeight(sectionKey: string): number {
    return heights[sectionKey] ?? 0;
  }

  function storeHeight(sectionKey: string, height: number): void {
    // A screen that the navigator hides reports a height of 0.
    if (height > 0) setHeights((currentHeights) => ({ ...currentHeights, [sectionKey]: height }));
  }

  const itineraryKeys = ['header', ...stops.map((stop) => stop.id), 'actions'];
  const geometry = getSheetGeometry({
    availableHeight: frame.height - topInset,
    fixedHeight: SHEET_HANDLE_HEIGHT + getHeight('planBar'),
    itineraryHeight: hasVehicle ? sumBy(itineraryKeys, getHeight) : getHeight('emptyGarage'),
    chipsHeight: hasVehicle ? getHeight('chips') : 0,
    optionsHeight: getHeight('options'),
  });
  const { collapsedHeight, expandedHeight } = geometry;
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight]
  );

  return {
    ...geometry,
    snapPoints,
    planBarHeight: getHeight('planBar'),
    hiddenHeight: isExpanded ? 0 : expandedHeight - collapsedHeight,
    isExpanded,
    setIsExpanded,
    measureSection: (sectionKey) => (event) =>
      storeHeight(sectionKey, event.nativeEvent.layout.height),
  };
}
