import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useDependencies } from '@/shared/dependencies';
import { useTabBarInset } from '@/shared/navigation';
import { Card, Divider, SectionTitle, TabScreen, Text } from '@/shared/ui';

import { AboutCard } from './AboutCard';
import { AccountCard } from './AccountCard';
import { LanguageRow } from './LanguageRow';
import { TripDefaultsCard } from './TripDefaultsCard';
import { UnitsRow } from './UnitsRow';

export function SettingsPage(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useDependencies();
  const tabBarInset = useTabBarInset();
  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <ScrollView contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: tabBarInset }}>
        <AccountCard />
        <SectionTitle>{t('settings.general')}</SectionTitle>
        <Card className="px-4">
          <LanguageRow />
          <Divider />
          <UnitsRow />
        </Card>
        <SectionTitle>{t('settings.newTrips')}</SectionTitle>
        <TripDefaultsCard />
        <SectionTitle>{t('settings.about')}</SectionTitle>
        <AboutCard />
        <Text variant="overline" color="textSecondary" className="py-4 text-center">
          Arrivolt {appVersion}
        </Text>
      </ScrollView>
    </TabScreen>
  );
}
