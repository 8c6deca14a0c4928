import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useAppNavigation } from '@/shared/navigation';
import { Icon, Text } from '@/shared/ui';

/** The text never scrolls away, and at 200 % it would cover half of a small screen. */
const MAX_FONT_SCALE = 1.3;

/** Links to How estimates work, where the text has no such limit. */
export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('EstimateGuide')}
      className="-mt-1 min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <Icon name="information-outline" size={16} />
      <Text
        variant="overline"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1"
        style={{ fontWeight: '500', letterSpacing: -0.15 }}
      >
        {t('tripDetail.disclaimer')}
      </Text>
    </Pressable>
  );
}
