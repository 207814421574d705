import type { ReactElement } from 'react';
import { z } from 'zod';

import { useApiQuery } from '@/api/use-api-query';
import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useOrganization } from '@/session/use-session';

import { createOrganizationShape, CurrencyField, formatCurrency, TimeZoneField } from './organization-fields';
import { useOrganizationForm } from './use-organization-form';

export function OrgSettingsScreen({ navigation }: ScreenPropsOf<'OrgSettings'>): ReactElement {
  const text = useText();
  const { settings } = text;
  const sessionOrganization = useOrganization();
  // The first quotation locks the currency without refreshing the session.
  const { name, currency, timezone, currency_locked } = useApiQuery('/organization').data ?? sessionOrganization;
  const schema = z.object(createOrganizationShape(text));
  const { form, submitForm, isSaving } = useOrganizationForm(schema, { name, currency, timezone }, settings.saved);

  return (
    <FormScreen
      title={settings.title}
      footer={<Button label={text.common.save} isLoading={isSaving} onPress={submitForm} />}
    >
      <FormTextField control={form.control} name="name" kind="name" label={settings.name} />
      <TimeZoneField control={form.control} name="timezone" />
      {!currency_locked && <CurrencyField control={form.control} name="currency" />}
      <RowGroup>
        {currency_locked && (
          <Row icon="lock" tone="muted" title={formatCurrency(text, currency)} subtitle={settings.currencyLocked} />
        )}
        <Row
          icon="storefront"
          title={settings.business.title}
          subtitle={settings.business.subtitle}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
      </RowGroup>
    </FormScreen>
  );
}
