import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  TeamLogo,
  Text,
} from '@/components/ui';
import {
  DiscardDraftButton,
  type Draft,
  DraftBanner,
  type DraftContent,
  getDraftId,
  useDraftActions,
} from '@/features/draft';
import { formatPlayerLabel, getGameTeam, PeriodScores, Timeline } from '@/features/game';
import type { Game } from '@domain/game/types';
import { listTeamRows } from '@domain/lineup/lineup';
import { sortByJersey } from '@domain/team/roster';

import { PinnedPhotos } from './pinned-photos';
import { Scoreboard } from './scoreboard';
import { formatGoalieLine } from '../format-rows';
import { useDraftPhotoUris } from '../hooks';

function DraftContentView({ game, content }: { game: Game; content: DraftContent }): ReactElement {
  const { t } = useTranslation();
  const { lineup, goalieLines } = content;
  return (
    <>
      <Section title={t('sheet.tabs.record')}>
        <PeriodScores game={game} content={content} />
        <Timeline
          game={game}
          content={content}
          players={Object.fromEntries(lineup.map((player) => [player.playerId, player]))}
        />
      </Section>
      {goalieLines.length > 0 && (
        <Section title={t('sheet.goalies.title')}>
          <RowGroup>
            {goalieLines.map((line) => (
              <ListRow
                key={line.playerId}
                {...formatGoalieLine(line, lineup)}
                leading={<TeamLogo team={getGameTeam(game, line.teamId)} size={28} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('sheet.tabs.lineup')}>
        {[game.homeTeam, game.awayTeam].map((team) => (
          <Card key={team.id} className="gap-1 p-4">
            <Text variant="bodyStrong">{team.name}</Text>
            <Text variant="detail" color="secondary">
              {sortByJersey(listTeamRows(lineup, team.id)).map(formatPlayerLabel).join(', ')}
            </Text>
          </Card>
        ))}
      </Section>
    </>
  );
}

type Props = { game: Game; draft: Draft; isClosed: boolean };

/** A draft that is queued, or that can no longer be submitted. Editing a queued one takes it out of the queue. */
export function ReadOnlyDraft({ game, draft, isClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useDraftActions(draft);
  const uris = useDraftPhotoUris(draft);

  return (
    <Screen
      title={t('sheet.titles.submit')}
      headerContent={
        <View className="px-gutter pb-3">
          <Scoreboard game={game} content={draft.content} />
        </View>
      }
    >
      <ScrollContent>
        <DraftBanner draft={draft} isClosed={isClosed}>
          {isClosed ? (
            <DiscardDraftButton draftId={getDraftId(draft)} onDiscarded={navigation.goBack} />
          ) : (
            <Button variant="secondary" size="compact" label={t('sheet.dequeue')} onPress={actions.dequeue} />
          )}
        </DraftBanner>
        {uris.length > 0 && (
          <Section title={t('sheet.photos.title')}>
            <PinnedPhotos uris={uris} height={160} />
          </Section>
        )}
        <DraftContentView game={game} content={draft.content} />
      </ScrollContent>
    </Screen>
  );
}
