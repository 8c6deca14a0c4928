import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveAccountConflict } from '@/features/sync-data';
import { Button, Card, DialogOverlay, IconTile, RowContent, Text } from '@/shared/ui';

import { replaceLocalData } from '../model/replaceLocalData';

export function AccountConflictCard(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  return (
    <Card className="gap-2 px-4 pb-4 pt-2">
      <RowContent
        leading={<IconTile icon="account-switch-outline" tone="warning" />}
        title={t('account.conflict.title')}
      />
      <Text variant="footnote" color="textSecondary" className="pb-1">
        {t('account.conflict.message')}
      </Text>
      <Button label={t('account.conflict.merge')} onPress={() => resolveAccountConflict('merge')} />
      <Button
        variant="secondary"
        label={t('account.conflict.replace')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DialogOverlay
          isDestructive
          title={t('account.conflict.confirmTitle')}
          message={t('account.conflict.confirmMessage')}
          confirmLabel={t('account.conflict.confirm')}
          onCancel={closeDialog}
          onConfirm={() => {
            closeDialog();
            void replaceLocalData();
          }}
        />
      )}
    </Card>
  );
}
