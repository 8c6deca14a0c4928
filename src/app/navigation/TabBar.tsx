import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useBottomInset } from '@/shared/lib';
import { TAB_BAR_HEIGHT } from '@/shared/navigation';
import { shadows } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

const TABS = [
  { name: 'Planner', icon: 'map-marker-path' },
  { name: 'Trips', icon: 'bookmark-outline' },
  { name: 'Garage', icon: 'garage-variant' },
  { name: 'Settings', icon: 'cog-outline' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  return (
    <View
      role="tablist"
      className="absolute inset-x-6 flex-row rounded-full border border-border bg-surface p-1"
      style={[shadows.floating, { bottom: bottomInset, height: TAB_BAR_HEIGHT }]}
    >
      {TABS.map(({ name, icon }) => {
        const label = t(`common.tabs.${name}`);
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            className={clsx(
              'flex-1 items-center justify-center rounded-full active:opacity-60',
              isSelected && 'bg-primary-container'
            )}
          >
            <Icon name={icon} color={color} />
            <Text variant="overline" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
