import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDateField } from '@/components/form/form-date-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useText } from '@/locales/use-text';

import { countDays, type DateRange } from './period';

/** The server's limit. */
const MAX_PERIOD_DAYS = 5 * 366;

interface CustomPeriodSheetProps {
  range: DateRange;
  onSubmit: (range: DateRange) => void;
  onClose: () => void;
}

export function CustomPeriodSheet({ range, onSubmit, onClose }: CustomPeriodSheetProps): ReactElement {
  const text = useText().earnings.customPeriod;
  const schema = z
    .object({ from: z.string(), to: z.string() })
    .refine(({ from, to }) => from <= to, { path: ['to'], message: text.reversed })
    .refine((values) => countDays(values) <= MAX_PERIOD_DAYS, { path: ['to'], message: text.tooLong });
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: range });

  return (
    <Sheet
      title={text.title}
      onClose={onClose}
      footer={<Button label={text.submit} onPress={handleSubmit(onSubmit)} />}
    >
      <FormDateField control={control} name="from" kind="date" label={text.from} />
      <FormDateField control={control} name="to" kind="date" label={text.to} />
    </Sheet>
  );
}
