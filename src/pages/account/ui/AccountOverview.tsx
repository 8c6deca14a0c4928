import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useTrips } from '@/entities/trip';
import { useVehicles } from '@/entities/vehicle';
import { useSyncStatus } from '@/features/sync-data';
import type { Account } from '@/shared/dependencies';
import { useBottomInset } from '@/shared/lib';
import { Text } from '@/shared/ui';

import { AccountActions } from './AccountActions';
import { AccountConflictCard } from './AccountConflictCard';
import { SyncCard } from './SyncCard';

export function AccountOverview({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { state, ...syncDetails } = useSyncStatus();
  const vehicleCount = useVehicles().length;
  const tripCount = useTrips().length;

  return (
    // The dialogs are descendants, so this view would otherwise take the first tap on their buttons.
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-4" style={{ paddingBottom: bottomInset }}>
        <View className="items-center gap-1 pb-3 pt-5">
          <View
            aria-hidden
            className="mb-2 h-[76px] w-[76px] items-center justify-center rounded-full bg-primary-container"
          >
            <Text variant="displayLarge" color="primary" allowFontScaling={false}>
              {account.email.charAt(0).toUpperCase()}
            </Text>
          </View>
          <Text variant="title" className="max-w-full text-center">
            {account.email}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {t('account.vehicleCount', { count: vehicleCount })} ·{' '}
            {t('account.tripCount', { count: tripCount })}
          </Text>
        </View>
        {state === 'accountConflict' ? (
          <AccountConflictCard />
        ) : (
          <SyncCard state={state} {...syncDetails} />
        )}
        <AccountActions userId={account.userId} />
      </View>
    </ScrollView>
  );
}
