import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/navigation';
import { ActionRow, Card, Divider } from '@/shared/ui';

export function AboutCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card className="px-4">
      <ActionRow
        icon="information-outline"
        title={t('about.estimates.title')}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('EstimateGuide')}
      />
      <Divider />
      <ActionRow
        icon="map-outline"
        title={t('about.sources.title')}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('DataSources')}
      />
    </Card>
  );
}
