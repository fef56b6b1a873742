import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  type IconName,
  QueryView,
  RowGroup,
  Section,
  SectionSkeleton,
  Text,
  type Tone,
  TONES,
} from '@/components/ui';
import { useDisplayNames } from '@/features/game';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { GameHistoryEntry } from '@domain/game/types';

import { useGameHistory } from '../hooks';

const APPEARANCE_BY_ACTION: Record<GameHistoryEntry['action'], { icon: IconName; tone: Tone }> = {
  submitted: { icon: 'cloud-upload', tone: 'info' },
  returned: { icon: 'return-down-back', tone: 'danger' },
  edited: { icon: 'create', tone: 'accent' },
  published: { icon: 'checkmark', tone: 'success' },
  corrected: { icon: 'create', tone: 'accent' },
  forfeited: { icon: 'flag', tone: 'neutral' },
};

function HistoryEntries({ entries }: { entries: GameHistoryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatUserName } = useFormatters();
  const { data: names } = useDisplayNames(entries.map((entry) => entry.actorId));
  return (
    <RowGroup>
      {entries.map(({ id, action, actorId, createdAt, note }) => {
        const { icon, tone } = APPEARANCE_BY_ACTION[action];
        const actorName = names && formatUserName({ displayName: names[actorId] ?? null });
        return (
          <View key={id} accessible className="flex-row gap-3 px-4 py-3">
            <View className={`h-9 w-9 items-center justify-center rounded-full ${TONES[tone].className}`}>
              <Icon name={icon} size={17} color={TONES[tone].color} />
            </View>
            <View className="flex-1 gap-0.5">
              <Text variant="bodyStrong">{t(`gameDetail.historyActions.${action}`)}</Text>
              <Text variant="caption" color="tertiary">
                {joinDetails(actorName, formatTime(createdAt, 'dayAndTime'))}
              </Text>
              {note !== null && (
                <Text variant="detail" color="secondary" className="pt-1">
                  {note}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}

export function GameHistory({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation();
  const history = useGameHistory(gameId);
  return (
    <Section title={t('gameDetail.history')}>
      <QueryView isCompact query={history} skeleton={<SectionSkeleton rowCount={2} />}>
        {(entries) => <HistoryEntries entries={entries} />}
      </QueryView>
    </Section>
  );
}
