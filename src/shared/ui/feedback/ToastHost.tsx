import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { hideToast, useToastStore } from './toastStore';

const DURATIONS_MS = { success: 3000, error: 6000 };

/** Shows the toast at the top of the screen, where no keyboard covers it. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4" style={{ top: insets.top + 8 }}>
      <Animated.View entering={FadeInUp.duration(200)}>
        <View
          className="min-h-12 flex-row items-center gap-2 rounded-card bg-text px-4 py-3"
          style={shadows.floating}
        >
          <Icon
            name={toast.kind === 'success' ? 'check-circle' : 'alert-circle'}
            size={20}
            color="surface"
          />
          <Text variant="bodyStrong" color="surface" className="flex-1">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
