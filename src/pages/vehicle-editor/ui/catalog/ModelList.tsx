import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogModel } from '@/entities/vehicle';
import { useBottomInset } from '@/shared/lib';
import { Text } from '@/shared/ui';

import type { MakerGroup } from '../../model/catalogSearch';
import { MakerSection } from './MakerSection';

interface ModelListProps {
  groups: MakerGroup[];
  onSelect: (model: CatalogModel) => void;
}

export function ModelList({ groups, onSelect }: ModelListProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<MakerGroup>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [groups]);

  return (
    <FlashList
      ref={listRef}
      data={groups}
      keyExtractor={(group) => group.maker}
      renderItem={({ item }) => <MakerSection group={item} onSelect={onSelect} />}
      ListFooterComponent={
        <Text variant="footnote" color="textSecondary" className="px-8 py-4 text-center">
          {t('catalog.footnote')}
        </Text>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}
