import { useState, type ReactElement } from 'react';

import { PickerDialog } from '@/device/picker-dialog';
import type { DateTimePickerProps } from '@/device/types';
import { useColors, useColorScheme } from '@/theme/use-colors';

export function BrowserDateTimePicker({ mode, value, title, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const [input, setInput] = useState(value);
  const colors = useColors();
  const colorScheme = useColorScheme();
  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(input || value)} onCancel={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={input}
        onChange={(event) => setInput(event.target.value)}
        style={{
          padding: 12,
          border: `1px solid ${colors['input-border']}`,
          borderRadius: 12,
          background: colors.surface,
          color: colors.foreground,
          colorScheme,
          font: '16px system-ui',
        }}
      />
    </PickerDialog>
  );
}
