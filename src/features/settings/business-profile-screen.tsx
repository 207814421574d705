import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { createGstinSchema, getGstinStateCode, usesGst } from '@/lib/gst';
import { useText } from '@/locales/use-text';
import { useOrganization } from '@/session/use-session';

import { createBusinessProfileSchema, getBusinessProfile, type BusinessProfile } from './business-profile-schema';
import { StateField } from './state-field';
import { useOrganizationForm } from './use-organization-form';

function GstFields({ form }: { form: UseFormReturn<BusinessProfile> }): ReactElement {
  const text = useText();
  const labels = text.settings.business;
  const { control } = form;

  const changeGstin = (input: string): void => {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('gstin', input, options);
    const gstin = createGstinSchema(text).safeParse(input).data;
    if (gstin) form.setValue('state_code', getGstinStateCode(gstin), options);
  };

  return (
    <>
      <SectionHeader title={labels.gstSection} />
      <FormTextField
        control={control}
        name="gstin"
        kind="identifier"
        label={labels.gstin}
        hint={labels.gstinHint}
        onChangeText={changeGstin}
      />
      <StateField control={control} name="state_code" />
      <FormTextField
        control={control}
        name="sac_code"
        kind="integer"
        label={labels.sacCode}
        hint={labels.sacCodeHint}
      />
    </>
  );
}

export function BusinessProfileScreen(): ReactElement {
  const text = useText();
  const labels = text.settings.business;
  const organization = useOrganization();
  const hasGst = usesGst(organization.currency);
  const { form, submitForm, isSaving } = useOrganizationForm(
    createBusinessProfileSchema(text),
    getBusinessProfile(organization),
    labels.saved,
  );
  const { control } = form;

  return (
    <FormScreen
      title={labels.title}
      subtitle={labels.subtitle}
      footer={<Button label={text.common.save} isLoading={isSaving} onPress={submitForm} />}
    >
      <SectionHeader title={labels.contactSection} />
      <FormTextField
        control={control}
        name="address"
        kind="multiline"
        autoComplete="street-address"
        label={labels.address}
      />
      <FormTextField control={control} name="phone" kind="phone" label={labels.phone} />
      {hasGst && <GstFields form={form} />}
      <SectionHeader title={labels.paymentSection} />
      <FormTextField control={control} name="default_tax_pct" kind="decimal" suffix="%" label={labels.defaultTax} />
      {hasGst && (
        <FormTextField
          control={control}
          name="upi_address"
          kind="email"
          autoComplete="off"
          label={labels.upiAddress}
          hint={labels.upiAddressHint}
        />
      )}
      <FormTextField
        control={control}
        name="terms"
        kind="multiline"
        label={labels.terms}
        placeholder={labels.termsPlaceholder}
      />
    </FormScreen>
  );
}
