import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useApiMutation } from '@/api/use-api-mutation';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormChipField } from '@/components/form/form-chip-field';
import { FormScreen } from '@/components/form/form-screen';
import { FormSwitchRow } from '@/components/form/form-switch-row';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { showToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { ROLE_ICONS, ROLES } from './member-fields';
import { createNewMemberSchema, needsInvitation, type MemberFormValues, type NewMember } from './member-form-schema';

export function MemberFormScreen({ route, navigation }: ScreenPropsOf<'MemberForm'>): ReactElement {
  const text = useText();
  const { members, common } = text;
  const labels = members.form;
  const defaultRole = route.params?.role === 'admin' ? 'admin' : 'driver';
  const form = useForm<MemberFormValues, unknown, NewMember>({
    resolver: (values, ...options) =>
      zodResolver(createNewMemberSchema(text, { isInvitation: needsInvitation(values) }))(values, ...options),
    defaultValues: { role: defaultRole, uses_app: true, email: '', name: '', phone: '', can_drive: false },
  });
  const { control } = form;
  const [role, uses_app] = useWatch({ control, name: ['role', 'uses_app'] });
  const isInvitation = needsInvitation({ role, uses_app });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const showSubmitError = useSubmitErrorHandler(form);
  const create = useApiMutation((api, body: NewMember, clientId) =>
    api.post('/members', { body: { ...body, client_id: clientId } }),
  );

  const submitForm = form.handleSubmit((body) =>
    create.mutate(body, {
      onSuccess: ({ email, name }) => {
        showToast('success', email ? labels.invited(email) : labels.added(name));
        allowLeaving();
        navigation.goBack();
      },
      onError: showSubmitError,
    }),
  );

  return (
    <FormScreen
      title={members.add}
      footer={
        <Button
          icon={isInvitation ? 'send' : 'person-add'}
          label={isInvitation ? labels.invite : labels.addDriver}
          isLoading={create.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormChipField
        control={control}
        name="role"
        label={members.role}
        hint={members.roleDescriptions[role]}
        options={ROLES.map((value) => ({ value, label: common.roles[value], icon: ROLE_ICONS[value] }))}
      />
      <RowGroup>
        {role === 'driver' && (
          <FormSwitchRow
            control={control}
            name="uses_app"
            title={labels.usesApp}
            subtitle={uses_app ? labels.usesAppDescription : labels.withoutAppDescription}
          />
        )}
        {role !== 'driver' && (
          <FormSwitchRow
            control={control}
            name="can_drive"
            title={members.canDrive}
            subtitle={members.canDriveDescription}
          />
        )}
      </RowGroup>
      {isInvitation && (
        <FormTextField
          control={control}
          name="email"
          kind="email"
          autoComplete="off"
          label={members.email}
          hint={labels.emailHint}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        kind="name"
        label={isInvitation ? text.common.optional(members.name) : members.name}
      />
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        autoComplete="off"
        label={text.common.optional(members.phone)}
      />
    </FormScreen>
  );
}
