import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ChoiceField, FormSheet, TextField } from '@/components/ui';
import type { DraftPlayer } from '@/features/draft';
import { formatPlayerName } from '@/features/game';
import { useSchemaForm } from '@/lib/use-schema-form';
import { POSITIONS } from '@domain/account/types';
import { buildOptionalIntegerTextSchema, jerseySchema } from '@domain/schemas';

import { putLineupPlayer } from '../content-edits';
import { useEditor } from '../editor-context';

const formSchema = z.object({
  jersey: buildOptionalIntegerTextSchema(jerseySchema),
  position: z.enum(POSITIONS).nullable(),
});

type Props = { player: DraftPlayer; onClose(): void };

export function LineupPlayerSheet({ player, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { actions } = useEditor();
  const form = useSchemaForm(formSchema, { jersey: String(player.jersey ?? ''), position: player.position });
  const submitForm = form.handleSubmit((values) => {
    actions.editContent((content) => putLineupPlayer(content, { ...player, ...values }));
    onClose();
  });

  return (
    <FormSheet
      title={formatPlayerName(player)}
      message={t('sheet.lineup.editHint')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="jersey"
        label={t('sheet.lineup.jersey')}
        isOptional
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChoiceField
        control={form.control}
        name="position"
        label={t('sheet.lineup.position')}
        isOptional
        options={POSITIONS.map((value) => ({ value, label: t(`common.positions.${value}`) }))}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </FormSheet>
  );
}
