import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button } from '@/components/ui';
import { type EventEntry, getDraftId, useEventEntries } from '@/features/draft';
import { formatPeriod, formatPlayerLabel, getGameTeam } from '@/features/game';
import { joinDetails } from '@/lib/join-details';
import { showActionToast } from '@/lib/toast';

import { useEditor } from '../editor-context';
import { getEntryPeriod } from '../event-entry';

type Props = { type: EventEntry['type']; onOpen(rowId: string): void };

/** Goals or penalties that were left half entered. They count for nothing until they are finished. */
export function UnfinishedEntries({ type, onOpen }: Props): ReactElement[] {
  const { t } = useTranslation();
  const { game, draft, clock, actions } = useEditor();
  const entries = useEventEntries(getDraftId(draft)).filter((entry) => entry.type === type);
  const title = t(`sheet.${type}.unfinished`);

  function describeEntry(entry: EventEntry): string {
    const player = draft.content.lineup.find(({ playerId }) => playerId === entry.playerSlots[0]);
    const period = formatPeriod(getEntryPeriod(entry, clock), 'short');
    return joinDetails(
      getGameTeam(game, entry.teamId).shortName,
      period,
      player && formatPlayerLabel(player),
    );
  }

  function removeEntry(entry: EventEntry): void {
    actions.removeEventEntry(entry.rowId);
    showActionToast(t('sheet.rows.removed', { rowName: title }), {
      label: t('common.undo'),
      onPress: () => actions.saveEventEntry(entry),
    });
  }

  return entries.map((entry) => (
    <Banner key={entry.rowId} icon="create" title={title} message={describeEntry(entry)}>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="compact"
          className="grow"
          label={t('common.delete')}
          onPress={() => removeEntry(entry)}
        />
        <Button
          size="compact"
          className="grow"
          label={t('sheet.entry.resume')}
          onPress={() => onOpen(entry.rowId)}
        />
      </View>
    </Banner>
  ));
}
