import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { PageProps } from '@/shared/navigation';
import { Chip, SearchField, StackScreen } from '@/shared/ui';

import { searchCatalog, TYPE_FILTERS, type TypeFilter } from '../../model/catalogSearch';
import { ModelList } from './ModelList';
import { NoMatchState } from './NoMatchState';

export function ModelCatalogPage({ navigation }: PageProps<'ModelCatalog'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [typeFilter, setTypeFilter] = useState<TypeFilter>('all');
  const groups = useMemo(() => searchCatalog(query, typeFilter), [query, typeFilter]);

  function returnToEditor(catalogModelId?: string): void {
    navigation.popTo('VehicleEditor', { catalogModelId }, { merge: true });
  }

  return (
    <StackScreen title={t('catalog.title')}>
      <View className="gap-1.5 px-4 pt-2">
        <SearchField
          placeholder={t('catalog.search')}
          autoCapitalize="none"
          value={query}
          onChangeText={setQuery}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {TYPE_FILTERS.map((filter) => (
            <Chip
              key={filter}
              variant="surface"
              label={t(`catalog.filters.${filter}`)}
              isSelected={filter === typeFilter}
              onPress={() => setTypeFilter(filter)}
            />
          ))}
        </View>
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {groups.length > 0 ? (
          <ModelList groups={groups} onSelect={(model) => returnToEditor(model.id)} />
        ) : (
          <NoMatchState onEnterFigures={() => returnToEditor()} />
        )}
      </KeyboardAvoidingView>
    </StackScreen>
  );
}
