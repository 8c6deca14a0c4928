import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useTabBarInset } from '../../navigation';
import { shadows } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { hideToast, useToastStore } from './toastStore';

const DURATIONS_MS = { success: 3000, error: 6000 };

/** Shows the toast above the screen's primary action, and above an open keyboard. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const tabBarInset = useTabBarInset();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4 pb-20" style={{ bottom: tabBarInset }}>
      <KeyboardStickyView offset={{ opened: tabBarInset }}>
        <Animated.View entering={FadeInDown.duration(200)}>
          <View
            className="max-w-full flex-row items-center gap-2 self-center rounded-sheet bg-text px-4 py-3"
            style={shadows.floating}
          >
            <Icon
              name={toast.kind === 'success' ? 'check-circle' : 'alert-circle'}
              size={20}
              color="surface"
            />
            <Text variant="bodyStrong" color="surface" className="shrink">
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}
