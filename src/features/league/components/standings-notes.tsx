import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, RowGroup, Section, Text, type Tone, Touchable } from '@/components/ui';
import { formatPointAdjustment } from '@/features/season';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { PointAdjustment } from '@domain/season/types';
import type { FinalGame } from '@domain/standings/final-games';
import type { Standings } from '@domain/standings/types';

type NoteProps = { title: string; label: string; tone: Tone; reason: string; onPress(): void };

/** Unlike a ListRow's subtitle, the reason is never truncated. */
function NoteRow({ title, label, tone, reason, onPress }: NoteProps): ReactElement {
  return (
    <Touchable label={`${title}, ${label}, ${reason}`} onPress={onPress} className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Text variant="bodyStrong" className="flex-1">
          {title}
        </Text>
        <Badge tone={tone} label={label} />
      </View>
      <Text variant="detail" color="secondary">
        {reason}
      </Text>
    </Touchable>
  );
}

function ForfeitRow({ game }: { game: FinalGame }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const teams = [game.homeTeam, game.awayTeam].filter((team) => game.forfeitedTeamIds.includes(team.id));
  return (
    <NoteRow
      title={joinDetails(...teams.map((team) => team.name))}
      label={t(teams.length > 1 ? 'league.notes.doubleForfeit' : 'game.forfeit')}
      tone="danger"
      reason={joinDetails(formatTime(game.startsAt, 'monthDay'), game.forfeitReason)}
      onPress={() => navigation.navigate('Game', { gameId: game.id })}
    />
  );
}

type Props = { adjustments: PointAdjustment[]; finalGames: FinalGame[]; teams: Standings['teams'] };

export function StandingsNotes({ adjustments, finalGames, teams }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forfeits = finalGames.filter((game) => game.forfeitedTeamIds.length > 0);
  if (adjustments.length === 0 && forfeits.length === 0) return null;

  return (
    <Section title={t('league.notes.title')}>
      <RowGroup className="-mx-2">
        {adjustments.map(({ id, teamId, points, reason }) => (
          <NoteRow
            key={id}
            title={teams[teamId]?.name ?? ''}
            label={t('league.notes.adjustment', { points: formatPointAdjustment(points) })}
            tone={points > 0 ? 'success' : 'danger'}
            reason={reason}
            onPress={() => navigation.navigate('Team', { teamId })}
          />
        ))}
        {forfeits.map((game) => (
          <ForfeitRow key={game.id} game={game} />
        ))}
      </RowGroup>
    </Section>
  );
}
