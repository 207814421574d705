import { useContext, type ReactElement, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { useDevice } from '@/device/context';
import { useColors } from '@/theme/use-colors';

import { IsInSheetContext } from './sheet';

export interface TextInputProps extends Omit<NativeTextInputProps, 'className'> {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the theme's colours that also works inside a sheet. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const colors = useColors();
  const { SheetTextInput } = useDevice();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      style={[
        {
          color: colors.foreground,
          fontSize: 16,
          minWidth: 0,
          paddingLeft: 0,
          paddingRight: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
