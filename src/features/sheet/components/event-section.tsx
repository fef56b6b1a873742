import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui';
import type { EventEntry } from '@/features/draft';
import { formatPeriod, getGameTeam } from '@/features/game';
import { getClockReading } from '@domain/clock/game-clock';
import { formatClockTime } from '@domain/game/clock-time';

import { IssueList } from './issue-list';
import { AddRow, SheetRow } from './sheet-row';
import { UnfinishedEntries } from './unfinished-entries';
import { LIST_BY_EVENT_TYPE, putEventRow, removeEventRow } from '../content-edits';
import { useEditor } from '../editor-context';
import { formatEventRow } from '../format-rows';

export function EventSection({ type }: { type: EventEntry['type'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { game, draft, clock, actions } = useEditor();
  const list = LIST_BY_EVENT_TYPE[type];
  const rows = draft.content[list];

  function openEntry(rowId?: string): void {
    navigation.navigate('SheetEvent', { gameId: game.id, isOperatorEdit: draft.isOperatorEdit, type, rowId });
  }

  return (
    <Section
      title={t(`sheet.${type}.section`)}
      caption={rows.length > 0 ? t(`sheet.clock.${clock.mode}.name`) : undefined}
    >
      <UnfinishedEntries type={type} onOpen={openEntry} />
      <RowGroup>
        {rows.map((row, rowIndex) => (
          <SheetRow
            key={row.rowId}
            {...formatEventRow(row, draft.content.lineup)}
            list={list}
            rowIndex={rowIndex}
            team={getGameTeam(game, row.teamId)}
            time={{
              clockTime: formatClockTime(getClockReading(row, clock)),
              period: formatPeriod(row.period, 'short'),
            }}
            onEdit={() => openEntry(row.rowId)}
            onRemove={() => actions.editContent((content) => removeEventRow(content, row.rowId))}
            onRestore={() => actions.editContent((content) => putEventRow(content, row))}
          />
        ))}
        <AddRow label={t(`sheet.${type}.add`)} onPress={openEntry} />
      </RowGroup>
      <IssueList list={list} />
    </Section>
  );
}
