import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, SubmitFooter, TextField } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useSchemaForm } from '@/lib/use-schema-form';
import { saveLeagueCallable } from '@domain/season/callables';
import { leagueSchema } from '@domain/season/schemas';
import type { League } from '@domain/season/types';

type Props = {
  /** The league to rename. Without it the sheet creates one. */
  league?: League;
  onClose(): void;
};

export function LeagueSheet({ league, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leagueId] = useState(() => league?.id ?? randomUUID());
  const saveLeague = useCallable(saveLeagueCallable, { meta: { isErrorShownInline: true } });
  const form = useSchemaForm(leagueSchema, { name: league?.name ?? '' });

  function handleSaved(leagueName: string): void {
    showSuccessToast(t(league ? 'operator.league.renamed' : 'operator.league.created'));
    onClose();
    if (!league) navigation.navigate('NewSeason', { leagueId, leagueName });
  }

  const submitForm = form.handleSubmit(({ name }) => {
    if (!saveLeague.isPending) saveLeague.mutate({ leagueId, name }, { onSuccess: () => handleSaved(name) });
  });

  return (
    <FormSheet
      title={t(league ? 'operator.league.renameTitle' : 'operator.league.create')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('operator.league.name')}
        placeholder={t('operator.league.namePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <SubmitFooter label={t('common.save')} mutation={saveLeague} onSubmit={submitForm} />
    </FormSheet>
  );
}
