import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Member } from '@/api/types';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormDateField } from '@/components/form/form-date-field';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useUpdateMember } from '@/features/members/use-update-member';
import { allowBlank, createTextSchema } from '@/lib/field-schemas';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';

export function LicenceSheet({ driver, onClose }: { driver: Member; onClose: () => void }): ReactElement {
  const text = useText();
  const labels = text.fleet.drivers;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        licence_no: allowBlank(createTextSchema(text, { maxLength: 40 })),
        licence_expiry: z.string().nullable(),
      }),
    ),
    defaultValues: { licence_no: driver.licence_no ?? '', licence_expiry: driver.licence_expiry },
  });
  const showSubmitError = useSubmitErrorHandler(form);
  const { updateMember, isSaving } = useUpdateMember(driver.id);
  const submitForm = form.handleSubmit((licence) =>
    updateMember(licence, { successMessage: labels.licenceSaved, onSuccess: onClose, onError: showSubmitError }),
  );

  return (
    <Sheet
      title={labels.licence}
      subtitle={getMemberName(driver)}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={labels.saveLicence} isLoading={isSaving} onPress={submitForm} />}
    >
      <FormTextField control={form.control} name="licence_no" kind="identifier" label={labels.licenceNo} />
      <FormDateField
        control={form.control}
        name="licence_expiry"
        kind="optionalDate"
        label={labels.licenceExpiry}
        hint={labels.licenceHint}
      />
    </Sheet>
  );
}
