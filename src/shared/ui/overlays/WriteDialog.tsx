import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../feedback/Banner';
import { Dialog } from './Dialog';

interface WriteDialogProps extends Omit<
  ComponentProps<typeof Dialog>,
  'cancelLabel' | 'isLoading'
> {
  /** The state that `useConfirmedWrite` returns. */
  write: { isPending: boolean; hasFailed: boolean };
}

/** A change whose write failed stays in memory, so the dialog then offers Close in place of Cancel. */
export function WriteDialog({
  write,
  confirmLabel,
  children,
  ...dialogProps
}: WriteDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      confirmLabel={write.hasFailed ? t('common.retry') : confirmLabel}
      cancelLabel={t(write.hasFailed ? 'common.close' : 'common.cancel')}
      isLoading={write.isPending}
    >
      {children}
      {/* The dialog covers the app's toast for a failed write. */}
      {write.hasFailed && (
        <Banner
          tone="danger"
          title={t('common.storage.notPersisted.title')}
          message={t('common.storage.notPersisted.message')}
        />
      )}
    </Dialog>
  );
}
