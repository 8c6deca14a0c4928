import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface OverlayProps {
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** One `Dialog` or `SheetPanel`. */
  children: ReactNode;
}

/**
 * Shown while mounted. iOS cannot present a modal while it dismisses another, so to go from a menu
 * to a dialog, change the child of one `Overlay`.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-black/50" onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top + 12 }}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            className="absolute inset-0"
            onPress={() => onClose()}
          />
          {children}
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
