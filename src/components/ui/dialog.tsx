import { useEffect, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { getText, useText } from '@/locales/use-text';
import { ThemeVariables } from '@/theme/theme-provider';

import { Button } from './button';
import { Text } from './text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenDialog extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

/** Shows a dialog and resolves to whether the user confirmed. A dialog that is already open is cancelled. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...confirmation, resolve } }));
}

/** Asks before unsaved input is lost. */
export function confirmDiscard(): Promise<boolean> {
  const { title, message, confirm, cancel } = getText().common.discard;
  return confirmAction({ title, message, confirmLabel: confirm, cancelLabel: cancel, isDestructive: true });
}

export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  const text = useText();
  useEffect(() => () => closeDialog(false), []);

  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={dialog.title}
      onRequestClose={() => closeDialog(false)}
    >
      <ThemeVariables>
        <View className="flex-1 items-center justify-center bg-black/60 px-6 py-16">
          <View className="max-h-full w-full max-w-sm gap-2 rounded-3xl border border-border bg-surface p-5">
            <Text role="heading" variant="heading">
              {dialog.title}
            </Text>
            <ScrollView className="mb-3 grow-0">
              <Text color="muted">{dialog.message}</Text>
            </ScrollView>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={dialog.cancelLabel ?? text.common.cancel}
              variant="secondary"
              onPress={() => closeDialog(false)}
            />
          </View>
        </View>
      </ThemeVariables>
    </Modal>
  );
}
