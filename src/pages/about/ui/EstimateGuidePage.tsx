import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBadge } from '@/entities/route';
import { Text } from '@/shared/ui';

import { ArticleScreen } from './ArticleScreen';
import { ArticleSection } from './ArticleSection';
import { FactorsSection } from './FactorsSection';
import { TopicRow } from './TopicRow';

const ROUTE_STATUSES = ['ok', 'belowReserve', 'unreachable'] as const;

export function EstimateGuidePage(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'about.estimates' });
  return (
    <ArticleScreen title={t('title')} intro={t('intro')}>
      <FactorsSection />
      <ArticleSection title={t('statusTitle')}>
        {ROUTE_STATUSES.map((status) => (
          <View key={status} accessible className="items-start gap-1.5 py-3.5">
            <StatusBadge status={status} />
            <Text variant="footnote" color="textSecondary">
              {t(`status.${status}`)}
            </Text>
          </View>
        ))}
      </ArticleSection>
      <ArticleSection title={t('accuracy')}>
        <TopicRow
          icon="information-outline"
          title={t('limits.title')}
          message={t('limits.message')}
        />
        <TopicRow
          icon="flag-checkered"
          title={t('calibration.title')}
          message={t('calibration.message')}
        />
      </ArticleSection>
    </ArticleScreen>
  );
}
