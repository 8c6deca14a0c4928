import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '../layout/DoubleTapGuard';

interface OverlayProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** False while a request runs whose failure the rider must see. */
  isDismissible?: boolean;
  /** One `Dialog` or `SheetPanel`. */
  children: ReactNode;
}

/**
 * Shown while mounted. iOS cannot present a modal while it dismisses another, so to go from a menu
 * to a dialog, change the child of one `Overlay`.
 */
export function Overlay({ onClose, isDismissible = true, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();

  function requestClose(): void {
    if (isDismissible) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}
    >
      <View className="flex-1 bg-black/50" onAccessibilityEscape={requestClose}>
        <DoubleTapGuard>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top + 12 }}>
            {children}
          </KeyboardAvoidingView>
        </DoubleTapGuard>
      </View>
    </Modal>
  );
}
