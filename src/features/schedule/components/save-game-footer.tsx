import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, ErrorBanner } from '@/components/ui';

import { IssueList } from './issue-list';
import { type PlannedGame, useConflictCheck } from '../use-conflict-check';

type Props = {
  label: string;
  isDisabled?: boolean;
  saveMutation: { error: Error | null; isPending: boolean };
  /** Calls `onValid` with the form's game unless a field is invalid. */
  validateForm(onValid: (game: PlannedGame) => void): unknown;
  onSave(game: PlannedGame): void;
};

/** The submit button of one game's form. It asks for confirmation when a team or the rink is already booked. */
export function SaveGameFooter({
  label,
  isDisabled,
  saveMutation,
  validateForm,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation();
  const conflictCheck = useConflictCheck();

  function saveUnlessBooked(game: PlannedGame): void {
    conflictCheck.mutate(game, { onSuccess: (conflictingRow) => conflictingRow === null && onSave(game) });
  }

  function confirmSave(game: PlannedGame): void {
    conflictCheck.reset();
    onSave(game);
  }

  return (
    <>
      <ErrorBanner error={conflictCheck.error ?? saveMutation.error} />
      <Button
        label={label}
        isDisabled={isDisabled}
        isLoading={conflictCheck.isPending || saveMutation.isPending}
        onPress={() => validateForm(saveUnlessBooked)}
      />
      {conflictCheck.data && (
        <ConfirmSheet
          title={t('schedule.conflict.title')}
          message={t('schedule.conflict.message')}
          confirmLabel={t('schedule.preview.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={() => confirmSave(conflictCheck.variables)}
          onClose={conflictCheck.reset}
        >
          <IssueList row={conflictCheck.data} />
        </ConfirmSheet>
      )}
    </>
  );
}
