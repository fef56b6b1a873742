import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Banner, BottomSheet, Button, TextField } from '@/components/ui';
import { PeriodScores } from '@/features/game';
import { useSchemaForm } from '@/lib/use-schema-form';
import { gameNoteSchema } from '@domain/sheet/schemas';
import { isPhotosOnly } from '@domain/sheet/score';

import { GoallessChoice } from './goalless-choice';
import { Scoreboard } from './scoreboard';
import { SheetWarnings } from './sheet-warnings';
import { useEditor } from '../editor-context';
import { getEditorMode } from '../editor-mode';
import { useBlockingMessages, useSendSheet } from '../use-send-sheet';

const correctionFormSchema = z.object({ reason: gameNoteSchema });
const uncheckedFormSchema = z.object({ reason: z.string() });

type Props = { onClose(): void };

function BlockedSummary({ messages, onClose }: Props & { messages: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('sheet.summary.blockedTitle')} onClose={onClose}>
      <View className="gap-2">
        {messages.map((message) => (
          <Banner key={message} tone="danger" icon="alert-circle" message={message} />
        ))}
      </View>
      <Button label={t('common.discard.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}

function ResultSummary({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { game, draft, actions } = useEditor();
  const { content } = draft;
  const mode = getEditorMode(draft, game);
  const { sendSheet, isPending } = useSendSheet();
  const { control, handleSubmit, subscribe } = useSchemaForm(
    mode === 'correct' ? correctionFormSchema : uncheckedFormSchema,
    {
      reason: draft.correctionReason,
    },
  );

  const saveReason = useEffectEvent((correctionReason: string) => {
    if (correctionReason !== draft.correctionReason) actions.editDraft({ correctionReason });
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveReason(values.reason) }),
    [subscribe],
  );

  return (
    <BottomSheet
      title={t(`sheet.summary.${mode}.title`)}
      message={t(`sheet.summary.${mode}.message`)}
      onClose={onClose}
    >
      <Scoreboard game={game} content={content} />
      {content.goals.length > 0 ? (
        <PeriodScores game={game} content={content} />
      ) : (
        <GoallessChoice
          isConfirmed={content.isGoallessConfirmed}
          canSendPhotosOnly={mode === 'submit'}
          onChange={(isGoallessConfirmed) => actions.editContent(() => ({ isGoallessConfirmed }))}
        />
      )}
      <SheetWarnings game={game} content={content} />
      {mode === 'correct' && (
        <TextField
          control={control}
          name="reason"
          label={t('sheet.summary.reason')}
          hint={t('sheet.summary.reasonHint')}
          multiline
          minHeight={76}
        />
      )}
      <Button
        label={t(`sheet.summary.${mode}.confirm`)}
        isDisabled={mode !== 'submit' && isPhotosOnly(content)}
        isLoading={isPending}
        onPress={handleSubmit(sendSheet)}
      />
    </BottomSheet>
  );
}

/** The last look before sending: what must be fixed or, once nothing must, the derived score and anything odd. */
export function SummarySheet({ onClose }: Props): ReactElement {
  const messages = useBlockingMessages();
  return messages.length > 0 ? (
    <BlockedSummary messages={messages} onClose={onClose} />
  ) : (
    <ResultSummary onClose={onClose} />
  );
}
