import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useText } from '@/locales/use-text';
import { ThemeVariables } from '@/theme/theme-provider';

interface PickerDialogProps extends PropsWithChildren {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The frame of a picker that has no dialog of its own. */
export function PickerDialog({ title, onConfirm, onCancel, children }: PickerDialogProps): ReactElement {
  const { common } = useText();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <ThemeVariables>
        <View className="flex-1 items-center justify-center bg-black/60 px-2">
          <View className="w-full max-w-sm gap-3 rounded-3xl border border-border bg-surface p-4">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
            <View className="flex-row gap-2.5">
              <Button className="flex-1" variant="secondary" label={common.cancel} onPress={onCancel} />
              <Button className="flex-1" label={common.done} onPress={onConfirm} />
            </View>
          </View>
        </View>
      </ThemeVariables>
    </Modal>
  );
}
