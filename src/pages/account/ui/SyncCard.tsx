import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { resumeSync, syncNow, type SyncState, type SyncStatus } from '@/features/sync-data';
import { Button, Card, DialogOverlay, IconTile, RowContent, Text } from '@/shared/ui';

const STATE_TILES = {
  synced: { icon: 'cloud-check-outline', tone: 'success' },
  partial: { icon: 'cloud-alert-outline', tone: 'warning' },
  pending: { icon: 'cloud-upload-outline', tone: 'primary' },
  syncing: { icon: 'cloud-sync-outline', tone: 'primary' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
  paused: { icon: 'pause-circle-outline', tone: 'warning' },
} as const;

interface SyncCardProps extends SyncStatus {
  state: Exclude<SyncState, 'accountConflict'>;
}

export function SyncCard({
  state,
  pendingCount,
  rejectedCount,
  syncedAt,
}: SyncCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const isPaused = state === 'paused';
  const displayState = state === 'synced' && rejectedCount > 0 ? 'partial' : state;
  const notes = [
    isPaused && t('account.sync.pausedMessage'),
    !isPaused && pendingCount > 0 && t('account.sync.pendingCount', { count: pendingCount }),
    rejectedCount > 0 && t('account.sync.rejectedCount', { count: rejectedCount }),
  ].filter(Boolean);

  function formatLastSync(): string {
    if (syncedAt === null) return t('account.sync.neverSynced');
    const timeMs = Date.parse(syncedAt);
    return t('account.sync.lastSync', { day: formatDay(timeMs), time: formatTime(timeMs) });
  }

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  return (
    <Card className="gap-2 px-4 pb-4 pt-2">
      <View accessible aria-live="polite">
        <RowContent
          leading={<IconTile {...STATE_TILES[displayState]} />}
          title={t(`account.sync.states.${displayState}`)}
          subtitle={formatLastSync()}
        />
      </View>
      {notes.length > 0 && (
        <Text variant="footnote" color="textSecondary" className="pb-1">
          {notes.join(' ')}
        </Text>
      )}
      <Button
        variant="secondary"
        icon="sync"
        label={t('account.sync.syncNow')}
        isLoading={state === 'syncing'}
        isDisabled={state === 'offline'}
        onPress={isPaused ? () => setIsDialogOpen(true) : syncNow}
      />
      {isDialogOpen && (
        <DialogOverlay
          title={t('account.sync.resumeTitle')}
          message={t('account.sync.resumeMessage')}
          confirmLabel={t('account.sync.resume')}
          onCancel={closeDialog}
          onConfirm={() => {
            closeDialog();
            void resumeSync();
          }}
        />
      )}
    </Card>
  );
}
