import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable } from 'react-native';

import { Icon, showToast, Text } from '@/shared/ui';

/** `address` is an HTTPS URL without its scheme. */
export function SourceLink({ address }: { address: string }): ReactElement {
  const { t } = useTranslation();

  function openLink(): void {
    Linking.openURL(`https://${address}`).catch(() =>
      showToast(t('about.sources.linkFailed'), 'error')
    );
  }

  return (
    <Pressable
      role="link"
      onPress={openLink}
      className="-mb-3 min-h-11 flex-row items-center gap-1 active:opacity-60"
    >
      <Text variant="footnoteStrong" color="primary" className="min-w-0 shrink">
        {address}
      </Text>
      <Icon name="open-in-new" size={14} color="primary" />
    </Pressable>
  );
}
