import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { useFormField } from '@/components/form/use-form-field';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { toContact } from '@/features/bookings/itinerary-schema';
import { mergeClasses } from '@/lib/class-names';
import { useText } from '@/locales/use-text';

import { CustomerPicker } from './customer-picker';

/** The `customer` field of the enclosing form. */
export function CustomerField(): ReactElement {
  const { customers } = useText();
  const { control } = useFormContext<{ customer: Schemas['Contact'] | null }>();
  const { value, onChange, error, viewRef } = useFormField({ control, name: 'customer' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Field ref={viewRef} isLabelHidden label={customers.customer} error={error}>
      <Card className={mergeClasses('p-0', error && 'border-error')}>
        <Row
          icon="person"
          title={value?.name ?? customers.choose}
          subtitle={value ? customers.customer : undefined}
          trailing={<Icon name="unfold-more" color="muted" />}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && (
        <CustomerPicker onSelect={(customer) => onChange(toContact(customer))} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}
