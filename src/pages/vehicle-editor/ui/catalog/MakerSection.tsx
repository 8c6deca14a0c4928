import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CatalogModel } from '@/entities/vehicle';
import { Card, Divider, SectionTitle } from '@/shared/ui';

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
        {group.models.map((model, index) => (
          <Fragment key={model.id}>
            {index > 0 && <Divider />}
            <ModelRow model={model} onSelect={onSelect} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
