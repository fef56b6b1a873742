import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IdentityGradient, QueryView, Screen, Tabs } from '@/components/ui';
import { useIsLoading } from '@/lib/query-state';
import type { Team } from '@domain/team/types';

import { BoardTab } from '../components/board-tab';
import { GamesTab } from '../components/games-tab';
import { MembershipBar } from '../components/membership-bar';
import { RosterTab } from '../components/roster-tab';
import { TeamHero, TeamHeroSkeleton } from '../components/team-hero';
import { TeamMenu } from '../components/team-menu';
import { useTeam } from '../hooks';
import { useCurrentMemberships } from '../membership-hooks';

const TABS = ['roster', 'games', 'board'] as const;
type Tab = (typeof TABS)[number];

const CONTENT_BY_TAB = { roster: RosterTab, games: GamesTab, board: BoardTab };

type PageProps = { team: Team; initialTab: Tab; isInvitation: boolean };

function TeamPage({ team, initialTab, isInvitation }: PageProps): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState(initialTab);
  const { data: memberships } = useCurrentMemberships();
  const ownMembership = memberships?.find((membership) => membership.teamId === team.id);
  const TabContent = CONTENT_BY_TAB[tab];

  return (
    <Screen
      title=""
      action={ownMembership?.status === 'approved' && <TeamMenu team={team} membership={ownMembership} />}
      headerBackground={<IdentityGradient leftId={team.id} />}
      headerContent={
        <>
          <TeamHero team={team} />
          <Tabs
            options={TABS.map((value) => ({ value, label: t(`team.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    >
      <View className="flex-1">
        <TabContent team={team} ownMembership={ownMembership} />
      </View>
      {memberships && <MembershipBar team={team} ownMembership={ownMembership} isInvitation={isInvitation} />}
    </Screen>
  );
}

type Props = StaticScreenProps<{ teamId: string; tab?: Tab; isInvitation?: boolean }>;

export function TeamScreen({ route }: Props): ReactElement {
  const { teamId, tab = 'roster', isInvitation = false } = route.params;
  const { t } = useTranslation();
  const teamQuery = useTeam(teamId);
  const isLoading = useIsLoading(teamQuery);

  if (teamQuery.data) {
    // A link can replace the parameters of the open screen, which must reset the page's state.
    const pageKey = `${teamId}/${tab}/${isInvitation}`;
    return <TeamPage key={pageKey} team={teamQuery.data} initialTab={tab} isInvitation={isInvitation} />;
  }
  return (
    <Screen title={isLoading ? '' : t('team.title')} headerContent={isLoading && <TeamHeroSkeleton />}>
      <QueryView query={teamQuery}>{() => null}</QueryView>
    </Screen>
  );
}
