import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from '../../lib';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';

interface DialogProps {
  title: string;
  message?: string;
  /** Fields or other content between the message and the buttons. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Dialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  return (
    <View
      className="my-auto w-full max-w-[420px] shrink self-center px-6"
      style={{ paddingBottom: bottomInset }}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        className="grow-0 rounded-sheet bg-surface"
        contentContainerClassName="gap-3 p-5"
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
        {children}
        <View className="mt-1 flex-row flex-wrap-reverse gap-2">
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={isLoading}
            onPress={onCancel}
            className="min-w-[45%] grow"
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
            className="min-w-[45%] grow"
          />
        </View>
      </ScrollView>
    </View>
  );
}
