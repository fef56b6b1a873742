import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmSheet, ErrorText } from '@/components/ui';
import { TeamSwitch } from '@/features/game';
import { useDisclosure } from '@/lib/use-disclosure';

import { ClockModeSheet } from './clock-mode-sheet';
import { EntryButtons } from './entry-buttons';
import { EntryHeader } from './entry-header';
import { JerseyGrid } from './jersey-grid';
import { PenaltyPicker } from './penalty-picker';
import { PeriodChips, TimeDisplay } from './time-controls';
import { TimeKeypad } from './time-keypad';
import { useEditor } from '../editor-context';
import { getEntryPeriod, selectTeam } from '../event-entry';
import { formatEntryError } from '../format-rows';
import { type EntryTarget, useEventEntry } from '../use-event-entry';

/** Below this safe-area height, a four-row keypad would leave too little for the photo and the jerseys. */
const FULL_LAYOUT_MIN_HEIGHT = 740;

type Props = { target: EntryTarget; onClose(): void };

export function EntryPanel({ target, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height - insets.top - insets.bottom < FULL_LAYOUT_MIN_HEIGHT;
  const { game, draft, clock } = useEditor();
  const form = useEventEntry(target);
  const { entry, updateEntry } = form;
  const errorText = form.error && formatEntryError(form.error, entry, clock);
  const unfinishedSheet = useDisclosure();
  const [isClockSheetOpen, setIsClockSheetOpen] = useState(false);
  const openClockSheet = useCallback(() => setIsClockSheetOpen(true), []);
  const changeTeam = useCallback(
    (teamId: string) => updateEntry((current) => selectTeam(current, teamId)),
    [updateEntry],
  );

  function finishEntry(): void {
    if (!form.hasChanges || form.saveRow()) onClose();
    else unfinishedSheet.open();
  }

  return (
    <View
      className="shrink gap-1.5 rounded-t-hero border-t border-border bg-surfaceCard px-gutter"
      style={{ paddingBottom: Math.max(insets.bottom, 10) }}
    >
      <EntryHeader type={entry.type} isEditingRow={form.isEditingRow} onSwipeDown={finishEntry} />
      <TeamSwitch game={game} teamId={entry.teamId} onChange={changeTeam} />
      <JerseyGrid
        type={entry.type}
        lineup={draft.content.lineup}
        teamId={entry.teamId}
        playerSlots={entry.playerSlots}
        isCompact={isCompact}
        updateEntry={updateEntry}
      />
      {entry.type === 'penalty' && (
        <PenaltyPicker infraction={entry.infraction} minutes={entry.minutes} updateEntry={updateEntry} />
      )}
      <View className="flex-row items-center justify-between">
        <PeriodChips period={getEntryPeriod(entry, clock)} updateEntry={updateEntry} />
        <TimeDisplay digits={entry.digits} />
      </View>
      {errorText !== null && <ErrorText text={errorText} variant="label" />}
      <TimeKeypad
        clockMode={entry.clockMode}
        isCompact={isCompact}
        updateEntry={updateEntry}
        onClockModePress={openClockSheet}
      />
      <EntryButtons form={form} onFinish={finishEntry} onClose={onClose} />
      {isClockSheetOpen && (
        <ClockModeSheet
          mode={entry.clockMode}
          onChange={form.changeClockMode}
          onClose={() => setIsClockSheetOpen(false)}
        />
      )}
      {unfinishedSheet.isOpen && errorText !== null && (
        <ConfirmSheet
          title={t('sheet.entry.unfinishedTitle')}
          message={errorText}
          confirmLabel={t('sheet.entry.finishLater')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={onClose}
          onClose={unfinishedSheet.close}
        />
      )}
    </View>
  );
}
