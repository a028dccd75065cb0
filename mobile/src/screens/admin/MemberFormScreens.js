import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormScreen,
  Header,
  NotAllowedState,
  QueryScreen,
  requestConfirmation,
  Screen,
  showToast,
  SwitchField,
  TextField,
  View,
} from '../../components';
import { CLINICIANS } from '../../constants/roles';
import { useAllUnits, useInviteMember, useMembers, useUpdateMember } from '../../hooks/queries/useAdministration';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { useSession } from '../../store/session';
import { buildFieldError, buildRequiredText, emailAddress } from '../../utils/schemas';
import { MultipleChoiceField } from './MultipleChoiceField';
import { RolesField } from './RolesField';

const grantSchema = z.object({
  displayName: buildRequiredText(120),
  roles: z
    .array(z.string())
    .min(1, buildFieldError('chooseRole'))
    .refine(
      (roles) => !(roles.includes('admin') && CLINICIANS.some((role) => roles.includes(role))),
      buildFieldError('adminIsClinician'),
    ),
  unitIds: z.array(z.string()),
});
const invitationSchema = grantSchema.extend({ email: emailAddress });
const memberSchema = grantSchema.extend({ active: z.boolean() });

export function InviteMemberScreen({ navigation }) {
  const { t } = useTranslation();
  const [requestId] = useState(createId);
  const inviteMember = useInviteMember();
  const form = useApiForm({
    schema: invitationSchema,
    defaultValues: { email: '', displayName: '', roles: [], unitIds: [] },
    onSubmit: (values) => inviteMember.mutateAsync({ id: requestId, ...values }),
    onSuccess({ email }) {
      showToast(t('members.invitationSent', { email }));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      header={<Header isModal title={t('members.invite')} />}
      submitLabel={t('members.sendInvitation')}
    >
      <TextField
        form={form}
        name="email"
        label={t('signIn.email')}
        hint={t('members.emailHint')}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        next="displayName"
      />
      <GrantFields form={form} />
    </FormScreen>
  );
}

export function MemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const title = t('setup.rows.members.title');
  const query = useMembers();
  const member = query.data?.find(({ id }) => id === route.params.userId);
  return (
    <QueryScreen query={query} title={title}>
      {() =>
        member ? (
          <MemberForm member={member} onSaved={() => navigation.goBack()} />
        ) : (
          <Screen>
            <Header title={title} />
            <NotAllowedState />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

function describeDeactivation(t, { roles }) {
  const message = t('members.deactivateMessage');
  return roles.includes('doctor') ? `${message}\n\n${t('members.deactivateDoctorMessage')}` : message;
}

function MemberForm({ member, onSaved }) {
  const { t } = useTranslation();
  const { displayName, roles, unitIds, active } = member;
  const isSelf = useSession()?.user.id === member.id;
  const updateMember = useUpdateMember(member.id);

  function confirmAccessLoss(values) {
    const isLosingAdmin = isSelf && !(values.active && values.roles.includes('admin'));
    if (!isLosingAdmin && (values.active || !active)) return true;
    return requestConfirmation({
      title: isLosingAdmin ? t('members.resignTitle') : t('members.deactivateTitle', { name: displayName }),
      message: isLosingAdmin ? t('members.resignMessage') : describeDeactivation(t, member),
      confirmLabel: t(isLosingAdmin ? 'members.resign' : 'members.deactivate'),
      isDestructive: true,
    });
  }

  const form = useApiForm({
    schema: memberSchema,
    defaultValues: { displayName, roles, unitIds, active },
    onSubmit: updateMember.mutateAsync,
    onSuccess() {
      showToast(t('members.saved'));
      onSaved();
    },
  });
  async function submitAfterConfirmation() {
    if (await confirmAccessLoss(form.getValues())) await form.submit();
  }

  return (
    <FormScreen
      form={{ ...form, submit: submitAfterConfirmation }}
      header={<Header title={displayName} subtitle={member.email} />}
      submitLabel={t('common.save')}
    >
      <View paddingBottom={12} borderBottomWidth={1} borderColor="$border">
        <SwitchField form={form} name="active" label={t('members.active')} hint={t('members.activeHint')} />
      </View>
      <GrantFields form={form} />
    </FormScreen>
  );
}

function GrantFields({ form }) {
  const { t } = useTranslation();
  const unitIds = useWatch({ control: form.control, name: 'unitIds' });
  const units = (useAllUnits().data ?? []).filter(({ id, active }) => active || unitIds.includes(id));
  return (
    <>
      <TextField
        form={form}
        name="displayName"
        label={t('members.displayName')}
        hint={t('members.displayNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <RolesField form={form} />
      {units.length > 0 && (
        <MultipleChoiceField
          form={form}
          name="unitIds"
          label={t('members.units')}
          hint={t(unitIds.length === 0 ? 'members.allUnitsHint' : 'members.unitsHint')}
          options={units.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  );
}
