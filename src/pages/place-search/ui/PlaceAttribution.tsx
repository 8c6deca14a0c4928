import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/shared/ui';

export function PlaceAttribution(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="overline" color="textSecondary">
      {t('placeSearch.attribution')}
    </Text>
  );
}
