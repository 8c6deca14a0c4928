import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** The distance from the sheet's visible edge to its content. */
export const SHEET_HANDLE_HEIGHT = 22;

/** The transparent part of the handle above the sheet, which completes a 44 pt touch target. */
export const HANDLE_OVERHANG = 22;

const MAX_TAP_DISTANCE = 8;

/** A tap resizes the sheet too, for a rider who cannot drag. */
export function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const { animatedIndex, collapse, expand } = useBottomSheet();

  function toggleSheet(): void {
    if (animatedIndex.get() < 0.5) expand();
    else collapse();
  }

  // The handle moves with the finger, so a Pressable would take the end of a drag for a press.
  const tap = Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(toggleSheet);

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={t('map.resizeSheet')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={toggleSheet}
        className="items-center"
        style={{ height: HANDLE_OVERHANG + SHEET_HANDLE_HEIGHT, paddingTop: HANDLE_OVERHANG }}
      >
        <View className="mt-2 h-1 w-9 rounded-full bg-text-disabled opacity-50" />
      </View>
    </GestureDetector>
  );
}
