import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui';
import { useOwnTeamIds } from '@/features/membership';
import { useFormatters } from '@/i18n/use-formatters';
import { useNow } from '@/lib/use-now';
import { getGamePhase } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';

import { DraftBanner } from './draft-banner';
import { UnreadableDraftBanner, UnsavedDraftBanner } from './storage-banners';
import { getDraftId } from '../draft-format';
import { useUnreportedGames } from '../staff-game-hooks';
import { useDraft, useDraftIds } from '../state-hooks';

function DraftTask({ draftId }: { draftId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { data: draft } = useDraft(draftId);
  if (!draft) return <UnreadableDraftBanner draftId={draftId} />;

  const { gameId, isOperatorEdit, gameSummary } = draft;
  return (
    <>
      <DraftBanner
        draft={draft}
        gameLabel={t('draft.tasks.matchup', {
          ...gameSummary,
          date: formatTime(gameSummary.startsAt, 'monthDay'),
        })}
        onPress={() => navigation.navigate('SheetEditor', { gameId, isOperatorEdit })}
      />
      <UnsavedDraftBanner draftId={draftId} />
    </>
  );
}

function GameTask({ game, staffTeamIds }: { game: Game; staffTeamIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const isReturned = game.status === 'returned';
  const opponent = staffTeamIds.includes(game.homeTeamId) ? game.awayTeam : game.homeTeam;
  return (
    <Banner
      icon={isReturned ? 'arrow-undo' : 'document-text'}
      tone={isReturned ? 'danger' : 'accent'}
      title={t(isReturned ? 'draft.tasks.returned' : 'draft.tasks.unreported')}
      message={t('draft.tasks.opponent', {
        date: formatTime(game.startsAt, 'monthDay'),
        teamName: opponent.name,
      })}
      onPress={() => navigation.navigate('SheetEditor', { gameId: game.id })}
    />
  );
}

function TaskList({ games, staffTeamIds }: { games: Game[]; staffTeamIds: string[] }): ReactElement | null {
  const now = useNow();
  const draftIds = useDraftIds();
  const dueGames = games.filter(
    (game) => getGamePhase(game, now) !== 'upcoming' && !draftIds.includes(getDraftId({ gameId: game.id })),
  );
  if (draftIds.length === 0 && dueGames.length === 0) return null;

  return (
    <View className="gap-2">
      {draftIds.map((draftId) => (
        <DraftTask key={draftId} draftId={draftId} />
      ))}
      {dueGames.map((game) => (
        <GameTask key={game.id} game={game} staffTeamIds={staffTeamIds} />
      ))}
    </View>
  );
}

function StaffTaskList({ staffTeamIds }: { staffTeamIds: string[] }): ReactElement {
  return <TaskList games={useUnreportedGames(staffTeamIds)} staffTeamIds={staffTeamIds} />;
}

/** Every draft with its state and, for staff, the games that are waiting for a sheet. */
export function SheetTasks(): ReactElement {
  const { staffTeamIds } = useOwnTeamIds();
  if (staffTeamIds.length === 0) return <TaskList games={[]} staffTeamIds={staffTeamIds} />;
  return <StaffTaskList staffTeamIds={staffTeamIds} />;
}
