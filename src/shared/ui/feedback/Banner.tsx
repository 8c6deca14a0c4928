import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { type Tone, TONES } from '../content/tone';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** The actions: `Chip`s of the `surface` variant. */
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  children,
}: BannerProps): ReactElement {
  const { containerClass, color } = TONES[tone];

  // iOS ignores `aria-live`.
  useEffect(() => {
    if (Platform.OS === 'ios' && tone === 'danger')
      AccessibilityInfo.announceForAccessibility(title);
  }, [tone, title]);

  return (
    <View className={clsx('flex-row gap-2 rounded-control p-3', containerClass)}>
      <Icon name={icon} size={20} color={color} />
      <View className="flex-1">
        <View accessible role="alert" aria-live="polite" className="gap-1">
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="footnote" color={color}>
              {message}
            </Text>
          )}
        </View>
        {Children.toArray(children).length > 0 && (
          <View className="-mb-1 mt-1 flex-row flex-wrap gap-x-1.5">{children}</View>
        )}
      </View>
    </View>
  );
}
