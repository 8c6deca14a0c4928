import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CatalogModel } from '@/entities/vehicle';
import { Card, DividedRows, SectionTitle } from '@/shared/ui';

import type { MakerGroup } from '../../model/catalogSearch';
import { ModelRow } from './ModelRow';

interface MakerSectionProps {
  group: MakerGroup;
  onSelect: (model: CatalogModel) => void;
}

export function MakerSection({ group, onSelect }: MakerSectionProps): ReactElement {
  return (
    <View className="px-4">
      <SectionTitle>{group.maker}</SectionTitle>
      <Card className="px-4">
        <DividedRows>
          {group.models.map((model) => (
            <ModelRow key={model.id} model={model} onSelect={onSelect} />
          ))}
        </DividedRows>
      </Card>
    </View>
  );
}
