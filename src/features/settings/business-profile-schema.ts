import { z } from 'zod';

import type { Organization } from '@/api/types';
import { allowEmpty, createDecimalSchema, createPhoneSchema, createTextSchema } from '@/lib/field-schemas';
import { createGstinSchema, getGstinStateCode, getStateName } from '@/lib/gst';
import type { Catalog } from '@/locales/catalogs';

const SAC_CODE_PATTERN = /^\d{4,8}$/;
const UPI_ADDRESS_PATTERN = /^[\w.-]{1,64}@[a-z][a-z0-9.-]{0,34}$/i;

export type BusinessProfile = Pick<
  Organization,
  'address' | 'phone' | 'gstin' | 'state_code' | 'sac_code' | 'upi_address' | 'default_tax_pct' | 'terms'
>;

export function createBusinessProfileSchema(text: Catalog): z.ZodType<BusinessProfile, BusinessProfile> {
  const labels = text.settings.business;
  return z
    .object({
      address: createTextSchema(text, { maxLength: 500 }),
      phone: allowEmpty(createPhoneSchema(text)),
      gstin: allowEmpty(createGstinSchema(text)),
      state_code: z.string(),
      sac_code: allowEmpty(z.string().trim().regex(SAC_CODE_PATTERN, labels.sacCodeInvalid)),
      upi_address: allowEmpty(z.string().trim().regex(UPI_ADDRESS_PATTERN, labels.upiAddressInvalid)),
      default_tax_pct: createDecimalSchema(text, { required: labels.defaultTaxRequired, max: 100, allowsZero: true }),
      terms: createTextSchema(text, { maxLength: 2000 }),
    })
    .superRefine(({ gstin, state_code }, context) => {
      const gstinStateCode = getGstinStateCode(gstin);
      const stateName = getStateName(text, gstinStateCode);
      if (stateName && state_code !== gstinStateCode) {
        context.addIssue({ code: 'custom', path: ['state_code'], message: labels.stateMismatch(stateName) });
      }
    });
}

export function getBusinessProfile(organization: Organization): BusinessProfile {
  const { address, phone, gstin, state_code, sac_code, upi_address, default_tax_pct, terms } = organization;
  return { address, phone, gstin, state_code, sac_code, upi_address, default_tax_pct, terms };
}
