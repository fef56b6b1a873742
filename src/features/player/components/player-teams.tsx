import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section, TeamLogo } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import type { Membership } from '@domain/team/types';

type Props = { memberships: Membership[] };

/** Null for a single team, which the hero already links to. */
export function PlayerTeams({ memberships }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (memberships.length < 2) return null;
  return (
    <Section title={t('player.teams')}>
      <RowGroup>
        {memberships.map(({ team, role, jersey }) => (
          <ListRow
            key={team.id}
            leading={<TeamLogo team={team} />}
            title={team.name}
            subtitle={joinDetails(
              t(`common.roles.${role}`),
              jersey !== null && t('player.jersey', { jersey }),
            )}
            onPress={() => navigation.navigate('Team', { teamId: team.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
