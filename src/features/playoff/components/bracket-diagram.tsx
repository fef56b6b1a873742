import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/theme/tokens';
import type { Game } from '@domain/game/types';
import { resolveBracket } from '@domain/playoff/bracket';
import { listRounds } from '@domain/playoff/pairings';
import { listSeededTeams } from '@domain/playoff/seeding';
import type { Bracket, Pairing } from '@domain/playoff/types';
import type { Standings } from '@domain/standings/types';

import { ByeCard, MATCH_CARD_HEIGHT, MatchCard } from './match-card';

const FIRST_ROUND_CELL_HEIGHT = MATCH_CARD_HEIGHT + 12;
const CONNECTOR_WIDTH = 18;
const MAX_FITTING_ROUND_COUNT = 2;
/** Wide enough for the screen's edge to cut the second round, which shows that the diagram scrolls. */
const SCROLLING_CARD_WIDTH = 204;

/** Joins the centres of two cells of the previous round to the centre of this one. */
function Connector(): ReactElement {
  return (
    <View className="h-1/2 flex-row items-center opacity-50" style={{ width: CONNECTOR_WIDTH }}>
      <View className="h-full flex-1 rounded-r-lg border-y border-r border-info" />
      <View className="h-px flex-1 bg-info" />
    </View>
  );
}

function calculateCardWidth(windowWidth: number, roundCount: number): number {
  if (roundCount > MAX_FITTING_ROUND_COUNT) return SCROLLING_CARD_WIDTH;
  return (windowWidth - 2 * SPACING.gutter - (roundCount - 1) * CONNECTOR_WIDTH) / roundCount;
}

type Props = { bracket: Bracket; games: Game[]; teams: Standings['teams'] };

export function BracketDiagram({ bracket, games, teams }: Props): ReactElement {
  const { t } = useTranslation();
  const rounds = listRounds(bracket.seededTeamIds.length);
  const cardWidth = calculateCardWidth(useWindowDimensions().width, rounds.length);
  const matches = resolveBracket(bracket, games);
  const seededTeams = listSeededTeams(bracket, teams);

  function renderCard({ round, seeds: [seed] }: Pairing): ReactElement {
    const match = matches.find((candidate) => candidate.round === round && candidate.seeds[0] === seed);
    if (!match) return <ByeCard team={seededTeams[seed - 1]} />;
    return (
      <MatchCard match={match} game={games.find(({ id }) => id === match.gameId)} seededTeams={seededTeams} />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter"
      contentContainerClassName="px-gutter"
    >
      {rounds.map(({ round, pairings }, roundIndex) => (
        <View key={round} className="items-end">
          <Text
            role="heading"
            variant="section"
            className="mb-1"
            color={round === 'final' ? 'accent' : 'primary'}
            style={{ width: cardWidth }}
          >
            {t(`playoff.rounds.${round}`)}
          </Text>
          {pairings.map((pairing) => (
            <View
              key={pairing.seeds[0]}
              className="flex-row items-center"
              style={{ height: FIRST_ROUND_CELL_HEIGHT * 2 ** roundIndex }}
            >
              {roundIndex > 0 && <Connector />}
              <View style={{ width: cardWidth }}>{renderCard(pairing)}</View>
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}
