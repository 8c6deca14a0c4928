import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { useBottomInset, useLayoutHeight } from '../../lib';

const FOOTER_KEYBOARD_GAP = 12;
/** Leaves room for the focused field's error and for the control after it. */
const FIELD_KEYBOARD_GAP = 88;

interface FormLayoutProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
  /** An `ActionBar`, which stays above the keyboard. */
  footer?: ReactNode;
}

export function FormLayout({ ref, children, footer }: FormLayoutProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={footerHeight + FIELD_KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="gap-3 px-4 pt-2" style={{ paddingBottom: bottomInset }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset - FOOTER_KEYBOARD_GAP }}
        onLayout={handleFooterLayout}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
