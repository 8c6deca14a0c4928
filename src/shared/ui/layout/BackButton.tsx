import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation';
import { IconButton } from '../controls/IconButton';

interface BackButtonProps {
  kind?: 'back' | 'close';
  variant?: 'plain' | 'floating';
}

export function BackButton({ kind = 'back', variant }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-left' : 'close'}
      variant={variant}
      accessibilityLabel={t(`common.${kind}`)}
      onPress={() => {
        // A second tap during the transition would also close the screen below.
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
