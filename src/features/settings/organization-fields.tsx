import type { ReactElement } from 'react';
import { useWatch, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { FormSelectField } from '@/components/form/form-select-field';
import type { FormFieldProps } from '@/components/form/use-form-field';
import type { Option } from '@/components/ui/option-sheet';
import { useNow } from '@/hooks/use-now';
import { createTextSchema } from '@/lib/field-schemas';
import type { Catalog } from '@/locales/catalogs';
import { useText } from '@/locales/use-text';

import { CURRENCY_CODES, formatTimeZone, getDeviceTimeZone, listTimeZones } from './time-zones';

type OptionsOf<Values extends FieldValues> = Option<FieldPathValue<Values, FieldPath<Values>>>[];

/** The schemas of the fields that creating an organization and its settings share. */
export function createOrganizationShape(
  text: Catalog,
): Record<'name' | 'currency' | 'timezone', z.ZodType<string, string>> {
  return {
    name: createTextSchema(text, { required: text.settings.nameRequired, maxLength: 120 }),
    currency: z.string(),
    timezone: z.string(),
  };
}

export function formatCurrency({ settings }: Catalog, currency: string): string {
  const code = CURRENCY_CODES.find((candidate) => candidate === currency);
  return code ? settings.currencyOption(settings.currencies[code], code) : currency;
}

export function CurrencyField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>): ReactElement {
  const text = useText();
  const options = CURRENCY_CODES.map((code) => ({ value: code, label: formatCurrency(text, code) }));
  return (
    <FormSelectField
      {...props}
      label={text.settings.currency}
      hint={text.settings.currencyHint}
      options={options as OptionsOf<Values>}
    />
  );
}

export function TimeZoneField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>): ReactElement {
  const { settings } = useText();
  const nowMs = useNow();
  const selectedZone: string = useWatch(props);
  const options = listTimeZones([selectedZone, getDeviceTimeZone()]).map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone, nowMs),
    description: timeZone,
  }));
  return (
    <FormSelectField
      {...props}
      label={settings.timeZone}
      hint={settings.timeZoneHint}
      options={options as OptionsOf<Values>}
    />
  );
}
