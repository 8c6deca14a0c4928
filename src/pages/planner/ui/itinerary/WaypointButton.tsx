import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type PlaceTarget, useAppNavigation } from '@/shared/navigation';
import type { ColorName } from '@/shared/theme';
import { Text } from '@/shared/ui';

interface WaypointButtonProps {
  target: PlaceTarget;
  badge: ReactNode;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  accessibilityLabel?: string;
}

/** Shows a waypoint, and opens the place search to change it. */
export function WaypointButton({
  target,
  badge,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  accessibilityLabel = title,
}: WaypointButtonProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityHint={subtitle}
      onPress={() => navigation.navigate('PlaceSearch', { target })}
      className="min-h-[52px] flex-1 flex-row items-center gap-3 py-1.5 pl-3.5 active:opacity-60"
    >
      {badge}
      <View className="flex-1">
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="footnote" color={subtitleColor} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
