import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleScreen } from './ArticleScreen';
import { ArticleSection } from './ArticleSection';
import { SourceLink } from './SourceLink';
import { TopicRow } from './TopicRow';

export function DataSourcesPage(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'about.sources' });
  return (
    <ArticleScreen title={t('title')} intro={t('intro')}>
      <ArticleSection title={t('routeData')}>
        <TopicRow icon="road-variant" title={t('roads.title')} message={t('roads.message')}>
          <SourceLink address="openstreetmap.org/copyright" />
        </TopicRow>
        <TopicRow
          icon="weather-partly-cloudy"
          title={t('weather.title')}
          message={t('weather.message')}
        >
          <SourceLink address="open-meteo.com" />
        </TopicRow>
        <TopicRow icon="terrain" title={t('elevation.title')} message={t('elevation.message')} />
        <TopicRow icon="map-outline" title={t('map.title')} message={t('map.message')} />
      </ArticleSection>
      <ArticleSection title={t('appData')}>
        <TopicRow icon="moped" title={t('catalog.title')} message={t('catalog.message')} />
        <TopicRow
          icon="translate"
          title={t('translations.title')}
          message={t('translations.message')}
        />
      </ArticleSection>
    </ArticleScreen>
  );
}
