import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

/** The distance from the sheet's visible edge to its content. */
export const SHEET_HANDLE_HEIGHT = 22;

/** The transparent part of the handle above the sheet, which completes a 44 pt touch target. */
export const HANDLE_OVERHANG = 22;

/** A tap resizes the sheet too, for a rider who cannot drag. */
export function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const { animatedIndex, collapse, expand } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label={t('map.resizeSheet')}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}
      className="w-24 items-center self-center active:opacity-60"
      style={{ height: HANDLE_OVERHANG + SHEET_HANDLE_HEIGHT, paddingTop: HANDLE_OVERHANG }}
    >
      <View className="mt-2 h-1 w-9 rounded-full bg-text-disabled opacity-50" />
    </Pressable>
  );
}
