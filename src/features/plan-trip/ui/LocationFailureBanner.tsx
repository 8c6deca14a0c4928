import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/shared/dependencies';
import { Banner, Chip } from '@/shared/ui';

import type { LocationFailure } from '../model/currentPlace';

interface LocationFailureBannerProps {
  failure: LocationFailure;
  onRetry: () => void;
  onClose: () => void;
}

export function LocationFailureBanner({
  failure,
  onRetry,
  onClose,
}: LocationFailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useDependencies();
  return (
    <Banner
      tone="neutral"
      icon="map-marker-off-outline"
      title={t(`planning.location.${failure}.title`)}
      message={t(`planning.location.${failure}.message`)}
    >
      {failure === 'denied' ? (
        <Chip
          variant="surface"
          label={t('planning.location.openSettings')}
          onPress={() => void location.openSettings()}
        />
      ) : (
        <Chip variant="surface" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
      <Chip variant="surface" label={t('common.close')} onPress={onClose} />
    </Banner>
  );
}
