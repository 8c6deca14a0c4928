import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

/** Repeats the app's toast for a failed write, which an open dialog covers. */
export function WriteFailureBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="danger" title={t('common.storage.writeFailed')} />;
}
