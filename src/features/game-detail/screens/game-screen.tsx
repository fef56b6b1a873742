import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, IdentityGradient, QueryView, Screen, ScrollContent, Tabs } from '@/components/ui';
import { useGame } from '@/features/game';
import { useSeason } from '@/features/season';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import { useIsLoading } from '@/lib/query-state';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/services';
import type { Game } from '@domain/game/types';

import { buildShareText } from '../build-share-text';
import { BoxScoreTab } from '../components/box-score-tab';
import { GameHero, GameHeroSkeleton } from '../components/game-hero';
import { SheetTab } from '../components/sheet-tab';
import { SummarySkeleton } from '../components/summary-skeleton';
import { SummaryTab } from '../components/summary-tab';

type GameTab = 'summary' | 'boxScore' | 'sheet';

function listTabs({ status, sheetId }: Game): GameTab[] {
  if (status === 'final' && sheetId !== null) return ['summary', 'boxScore', 'sheet'];
  return status === 'final' || sheetId !== null ? ['summary', 'sheet'] : ['summary'];
}

function LoadedGame({ game, onRefresh }: { game: Game; onRefresh(): unknown }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { shareSheet } = useServices();
  const { data: season } = useSeason(game.seasonId);
  const [selectedTab, setSelectedTab] = useState<GameTab>('summary');
  const tabs = listTabs(game);
  const tab = tabs.includes(selectedTab) ? selectedTab : 'summary';
  const tabOptions = tabs.map((value) => ({ value, label: t(`gameDetail.tabs.${value}`) }));

  return (
    <Screen
      title={season?.leagueName ?? t('gameDetail.title')}
      subtitle={joinDetails(formatTime(game.startsAt, 'dayAndTime'), game.rink)}
      action={
        season && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareSheet.shareText(buildShareText(game, season)).catch(showErrorToast)}
          />
        )
      }
      headerBackground={<IdentityGradient leftId={game.homeTeamId} rightId={game.awayTeamId} />}
      headerContent={
        <>
          <GameHero game={game} />
          {tabs.length > 1 ? (
            <Tabs options={tabOptions} value={tab} onChange={setSelectedTab} />
          ) : (
            <View className="h-2" />
          )}
        </>
      }
    >
      <ScrollContent key={tab} onRefresh={onRefresh}>
        {tab === 'summary' && <SummaryTab game={game} />}
        {tab === 'boxScore' && game.sheetId !== null && <BoxScoreTab game={game} sheetId={game.sheetId} />}
        {tab === 'sheet' && <SheetTab game={game} />}
      </ScrollContent>
    </Screen>
  );
}

export function GameScreen({ route }: StaticScreenProps<{ gameId: string }>): ReactElement {
  const { t } = useTranslation();
  const gameQuery = useGame(route.params.gameId);
  const isLoading = useIsLoading(gameQuery);
  if (gameQuery.data) return <LoadedGame game={gameQuery.data} onRefresh={gameQuery.refetch} />;
  return (
    <Screen title={t('gameDetail.title')} headerContent={isLoading && <GameHeroSkeleton />}>
      <ScrollContent>
        <QueryView query={gameQuery} skeleton={<SummarySkeleton />}>
          {() => null}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
