import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useAppNavigation } from '@/shared/navigation';
import { Text } from '@/shared/ui';

/** Links to the Data sources screen, which holds the licences. */
export function DataAttribution(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('DataSources')}
      className="min-h-11 justify-center px-4 active:opacity-60"
    >
      <Text variant="overline" color="textSecondary" className="text-center">
        {t('route.attribution')}
      </Text>
    </Pressable>
  );
}
