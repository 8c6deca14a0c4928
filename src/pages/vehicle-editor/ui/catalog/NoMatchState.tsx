import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button, EmptyState, IconTile } from '@/shared/ui';

export function NoMatchState({ onEnterFigures }: { onEnterFigures: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="py-4">
      <EmptyState
        picture={<IconTile icon="magnify-close" shape="circle" size={64} />}
        title={t('catalog.noMatch.title')}
        message={t('catalog.noMatch.message')}
      >
        <Button
          variant="tonal"
          shape="pill"
          label={t('catalog.noMatch.action')}
          onPress={onEnterFigures}
        />
      </EmptyState>
    </ScrollView>
  );
}
