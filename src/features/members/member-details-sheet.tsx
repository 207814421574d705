import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Member } from '@/api/types';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { pickChangedValues } from '@/lib/changed-values';
import { allowEmpty, createEmailSchema, createPhoneSchema } from '@/lib/field-schemas';
import { useText } from '@/locales/use-text';

import { createMemberNameSchema } from './member-fields';
import { useUpdateMember } from './use-update-member';

export function MemberDetailsSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const text = useText();
  const { members } = text;
  const hasJoined = member.user_id !== null;
  const schema = z.object({
    name: createMemberNameSchema(text, { isRequired: member.name !== '' }),
    phone: allowEmpty(createPhoneSchema(text)),
    // An address is removed by revoking its invitation.
    email: member.email
      ? createEmailSchema(text)
      : allowEmpty(createEmailSchema(text)).transform((email) => email || undefined),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: member.name, phone: member.phone, email: member.email ?? '' },
  });
  const { isDirty, dirtyFields } = form.formState;
  const showSubmitError = useSubmitErrorHandler(form);
  const { updateMember, isSaving } = useUpdateMember(member.id);
  const submitForm = form.handleSubmit((values) =>
    updateMember(pickChangedValues(values, dirtyFields), {
      successMessage: members.detail.saved,
      onSuccess: onClose,
      onError: showSubmitError,
    }),
  );

  return (
    <Sheet
      title={members.detail.edit}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={text.common.save} isLoading={isSaving} onPress={submitForm} />}
    >
      <FormTextField control={form.control} name="name" kind="name" label={members.name} />
      <FormTextField control={form.control} name="phone" kind="phone" autoComplete="off" label={members.phone} />
      {!hasJoined && (
        <FormTextField
          control={form.control}
          name="email"
          kind="email"
          autoComplete="off"
          label={members.email}
          hint={members.detail.emailHint}
        />
      )}
    </Sheet>
  );
}
