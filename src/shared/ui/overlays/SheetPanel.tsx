import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { useBottomInset } from '../../lib';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A menu or picker at the bottom of an `Overlay`. Unlike a `Dialog`, a tap outside closes it. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  return (
    <>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPress={() => onClose()}
      />
      <View
        className="mt-auto shrink rounded-t-sheet bg-surface"
        style={{ paddingBottom: bottomInset }}
      >
        <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
          <Text role="heading" variant="title" className="flex-1">
            {title}
          </Text>
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView bounces={false} className="grow-0" contentContainerClassName="px-4">
          {children}
        </ScrollView>
      </View>
    </>
  );
}
