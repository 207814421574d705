import type { ReactElement } from 'react';

import { usePagedList } from '@/api/use-paged-list';
import { Banner } from '@/components/ui/banner';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { createPhoneSchema } from '@/lib/field-schemas';
import { useText } from '@/locales/use-text';

interface DuplicatePhoneWarningProps {
  /** The number as typed. */
  phoneInput: string;
  /** The customer being edited, whose own number is no duplicate. */
  customerId?: string;
}

export function DuplicatePhoneWarning({ phoneInput, customerId }: DuplicatePhoneWarningProps): ReactElement | null {
  const text = useText();
  const phone = createPhoneSchema(text).safeParse(useDebouncedValue(phoneInput)).data;
  const { items } = usePagedList('/customers', { query: { phone } }, { enabled: Boolean(phone) });
  const duplicate = phone && items.find(({ id }) => id !== customerId);
  if (!duplicate) return null;
  return (
    <Banner
      tone="warning"
      icon="people-outline"
      title={text.customers.duplicatePhone(duplicate.name)}
      message={text.customers.duplicatePhoneHint}
    />
  );
}
