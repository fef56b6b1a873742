import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupedList, Icon, ListRow, RowGroup, Section } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';
import { sortByJersey } from '@domain/team/roster';
import type { Membership, TeamSummary } from '@domain/team/types';

import { InvitationSheet } from './invitation-sheet';
import { JoinRequestRow } from './join-request-row';
import { MemberMenu } from './member-menu';
import { MemberRow } from './member-row';

function EmptyRequestsSection({ team }: { team: TeamSummary }): ReactElement {
  const { t } = useTranslation();
  const invitationSheet = useDisclosure();
  return (
    <View className="pb-5 pt-1">
      <Section title={t('team.admin.requests')}>
        <RowGroup>
          <ListRow
            icon="checkmark-done"
            title={t('team.admin.noRequests')}
            subtitle={t('team.admin.noRequestsHint')}
          />
          <ListRow icon="qr-code-outline" title={t('team.invitation.title')} onPress={invitationSheet.open} />
        </RowGroup>
      </Section>
      {invitationSheet.isOpen && <InvitationSheet team={team} onClose={invitationSheet.close} />}
    </View>
  );
}

type Props = { actor: Membership; requests: Membership[]; roster: Membership[]; onRefresh(): unknown };

export function TeamAdminList({ actor, requests, roster, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const selectedMember = roster.find((member) => member.id === selectedMemberId);
  // Otherwise the menu of a removed member would open again when they rejoin.
  if (selectedMemberId !== null && !selectedMember) setSelectedMemberId(null);

  function renderMembership(membership: Membership): ReactElement {
    // The key stops a recycled row from keeping the open sheet of another request.
    if (membership.status === 'pending') return <JoinRequestRow key={membership.id} request={membership} />;
    return (
      <MemberRow
        member={membership}
        subtitle={t(
          membership.position ? `common.positions.${membership.position}` : 'team.roster.noPosition',
        )}
        trailing={<Icon name="ellipsis-vertical" size={16} color="tertiary" />}
        onPress={() => setSelectedMemberId(membership.id)}
      />
    );
  }

  return (
    <>
      <GroupedList
        query={{ refetch: onRefresh }}
        groups={[
          { title: t('team.admin.requests'), items: requests },
          {
            title: t('team.tabs.roster'),
            caption: t('team.memberCount', { count: roster.length }),
            items: sortByJersey(roster),
          },
        ]}
        getItemKey={(membership) => membership.id}
        renderItem={renderMembership}
        ListHeaderComponent={requests.length === 0 ? <EmptyRequestsSection team={actor.team} /> : null}
      />
      {selectedMember && (
        <MemberMenu actor={actor} member={selectedMember} onClose={() => setSelectedMemberId(null)} />
      )}
    </>
  );
}
