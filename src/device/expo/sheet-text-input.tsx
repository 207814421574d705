import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ComponentType } from 'react';

import type { SheetTextInputProps } from '../types';

cssInterop(BottomSheetTextInput, { className: { target: 'style', nativeStyleToProp: { textAlign: true } } });

export const SheetTextInput = BottomSheetTextInput as ComponentType<SheetTextInputProps>;
