import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, GroupedList, QueryView, Section } from '@/components/ui';
import { PushPermissionBanner } from '@/features/alert';
import { useRoster } from '@/features/membership';
import { isStaffMembership } from '@domain/team/membership';
import { groupRosterByPosition, listStaff } from '@domain/team/roster';
import type { Membership, Team } from '@domain/team/types';

import { MemberRow } from './member-row';
import { StaffActions } from './staff-actions';
import { StaffCard } from './staff-card';

type Props = { team: Team; ownMembership: Membership | undefined };

export function RosterTab({ team, ownMembership }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rosterQuery = useRoster(team.id);

  if (team.archivedAt !== null) {
    return (
      <EmptyState icon="archive" title={t('team.archived.title')} message={t('team.archived.message')} />
    );
  }
  return (
    <QueryView query={rosterQuery}>
      {(roster) => (
        <GroupedList
          query={rosterQuery}
          groups={groupRosterByPosition(roster).map(({ position, members }) => ({
            title: t(position ? `team.roster.groups.${position}` : 'team.roster.noPosition'),
            caption: t('team.memberCount', { count: members.length }),
            items: members,
          }))}
          getItemKey={(member) => member.id}
          renderItem={(member) => (
            <MemberRow
              member={member}
              onPress={() => navigation.navigate('Player', { userId: member.userId })}
            />
          )}
          ListHeaderComponent={
            <View className="gap-5 pb-5 pt-1">
              {ownMembership && isStaffMembership(ownMembership) && <StaffActions team={team} />}
              {ownMembership?.status === 'pending' && <PushPermissionBanner />}
              <Section title={t('team.roster.staff')}>
                <StaffCard staff={listStaff(roster)} />
              </Section>
            </View>
          }
        />
      )}
    </QueryView>
  );
}
