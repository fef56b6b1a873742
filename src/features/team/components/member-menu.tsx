import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow, RowGroup } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { canChangeRole, canRemoveMember } from '@domain/team/membership';
import type { Membership } from '@domain/team/types';

import { EditMemberSheet, HandoverSheet, RemoveMemberSheet, RoleSheet } from './member-sheets';

const SHEET_BY_ACTION = {
  edit: EditMemberSheet,
  changeRole: RoleSheet,
  handOver: HandoverSheet,
  remove: RemoveMemberSheet,
};

type Props = { actor: Membership; member: Membership; onClose(): void };

/** Lists what `actor` may do with `member`, then shows the sheet of the chosen action. */
export function MemberMenu({ actor, member, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useFormatters().formatUserName(member.user);
  const [action, setAction] = useState<keyof typeof SHEET_BY_ACTION | null>(null);

  function openProfile(): void {
    onClose();
    navigation.navigate('Player', { userId: member.userId });
  }

  if (action) {
    const SelectedSheet = SHEET_BY_ACTION[action];
    return <SelectedSheet member={member} name={name} onClose={onClose} />;
  }
  return (
    <BottomSheet title={name} onClose={onClose}>
      <RowGroup>
        <ListRow icon="person-outline" title={t('team.member.viewProfile')} onPress={openProfile} />
        <ListRow icon="shirt-outline" title={t('team.member.edit')} onPress={() => setAction('edit')} />
        {canChangeRole(actor, member) && (
          <ListRow
            icon="ribbon-outline"
            title={t('team.member.changeRole')}
            onPress={() => setAction('changeRole')}
          />
        )}
        {canChangeRole(actor, member) && (
          <ListRow
            icon="swap-horizontal"
            title={t('team.member.handOver')}
            onPress={() => setAction('handOver')}
          />
        )}
        {canRemoveMember(actor, member) && (
          <ListRow
            isDestructive
            icon="person-remove-outline"
            title={t('team.member.remove')}
            onPress={() => setAction('remove')}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
