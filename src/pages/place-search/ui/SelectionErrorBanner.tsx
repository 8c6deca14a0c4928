import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, Chip } from '@/shared/ui';

import type { SelectionError } from '../model/usePlaceSelection';

export function SelectionErrorBanner({ error }: { error: SelectionError }): ReactElement {
  const { t } = useTranslation();
  if (error === 'repeatedWaypoint' || error === 'tooManyStops') {
    return <Banner tone="warning" title={t(`planning.waypointError.${error}`)} />;
  }
  return (
    <Banner
      tone="warning"
      icon="crosshairs-off"
      title={t(`planning.location.${error}.title`)}
      message={t(`planning.location.${error}.message`)}
    >
      {error === 'denied' && (
        <Chip
          variant="surface"
          label={t('placeSearch.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Banner>
  );
}
