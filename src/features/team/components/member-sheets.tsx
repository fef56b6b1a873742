import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  CheckRow,
  ChoiceField,
  ConfirmSheet,
  FormSheet,
  RowGroup,
  SubmitFooter,
} from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { POSITIONS } from '@domain/account/types';
import { memberFormSchema } from '@domain/team/schemas';
import { type Membership, ROLES } from '@domain/team/types';

import { JerseyField } from './jersey-field';
import { useEndMembership, useSetMemberRole, useUpdateMember } from '../membership-hooks';

const GRANTABLE_ROLES = ROLES.filter((role) => role !== 'head_coach');

type Props = { member: Membership; name: string; onClose(): void };

export function EditMemberSheet({ member, name, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const updateMember = useUpdateMember(member);
  const form = useSchemaForm(memberFormSchema, {
    jersey: String(member.jersey ?? ''),
    position: member.position,
  });
  const submitForm = form.handleSubmit((values) => updateMember.mutate(values, { onSuccess: onClose }));

  return (
    <FormSheet title={name} hasUnsavedChanges={form.formState.isDirty} onClose={onClose}>
      <JerseyField control={form.control} name="jersey" member={member} />
      <ChoiceField
        control={form.control}
        name="position"
        isOptional
        label={t('team.member.position')}
        options={POSITIONS.map((value) => ({ value, label: t(`common.positions.${value}`) }))}
      />
      <SubmitFooter label={t('common.save')} mutation={updateMember} onSubmit={submitForm} />
    </FormSheet>
  );
}

export function RoleSheet({ member, name, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedRole, setSelectedRole] = useState(member.role);
  const setMemberRole = useSetMemberRole(member);

  return (
    <BottomSheet title={name} message={t('team.member.roleDescription')} onClose={onClose}>
      <RowGroup>
        {GRANTABLE_ROLES.map((role) => (
          <CheckRow
            key={role}
            role="radio"
            title={t(`common.roles.${role}`)}
            value={role === selectedRole}
            onChange={() => setSelectedRole(role)}
          />
        ))}
      </RowGroup>
      <Button
        label={t('common.save')}
        isDisabled={selectedRole === member.role}
        isLoading={setMemberRole.isPending}
        onPress={() => setMemberRole.mutate(selectedRole, { onSuccess: onClose })}
      />
    </BottomSheet>
  );
}

export function HandoverSheet({ member, name, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const setMemberRole = useSetMemberRole(member);
  return (
    <ConfirmSheet
      isDestructive
      title={t('team.member.handOverTitle', { name })}
      message={t('team.member.handOverMessage')}
      confirmLabel={t('team.member.handOverConfirm')}
      isLoading={setMemberRole.isPending}
      onConfirm={() => setMemberRole.mutate('head_coach', { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function RemoveMemberSheet({ member, name, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const removeMember = useEndMembership(member, t('team.member.removed', { name }));
  return (
    <ConfirmSheet
      isDestructive
      title={t('team.member.removeTitle', { name })}
      message={t('team.member.removeMessage')}
      confirmLabel={t('team.member.removeConfirm')}
      isLoading={removeMember.isPending}
      onConfirm={() => removeMember.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
