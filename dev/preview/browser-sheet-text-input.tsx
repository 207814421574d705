import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { SheetTextInputProps } from '@/device/types';

/** A browser's own autofocus scrolls the input into view while the sheet slides in, which leaves the sheet displaced. */
export function BrowserSheetTextInput({ autoFocus, ref, ...props }: SheetTextInputProps): ReactElement {
  const inputRef = useRef<TextInput & HTMLInputElement>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  useEffect(() => {
    if (autoFocus) inputRef.current?.focus({ preventScroll: true });
  }, [autoFocus]);
  return <TextInput ref={inputRef} {...props} />;
}
