import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, BottomSheet, Button, SubmitFooter, TextField } from '@/components/ui';
import { useSession } from '@/features/auth';
import type { Disclosure } from '@/lib/use-disclosure';
import { useSchemaForm } from '@/lib/use-schema-form';
import { joinRequestFormSchema } from '@domain/team/schemas';
import type { Team } from '@domain/team/types';

import { JerseyField } from './jersey-field';
import { useRequestToJoin } from '../membership-hooks';

type Props = { team: Team; sheet: Disclosure };

export function JoinRequestBar({ team, sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId, profile } = useSession();
  const requestToJoin = useRequestToJoin(team.id);
  // The form outlives the sheet, so that a dismissed sheet reopens with the typed message.
  const form = useSchemaForm(joinRequestFormSchema, { jersey: String(profile.jersey ?? ''), message: '' });
  const submitForm = form.handleSubmit((values) => requestToJoin.mutate(values, { onSuccess: sheet.close }));

  return (
    <>
      <ActionBar>
        <Button icon="person-add" label={t('team.join.request')} onPress={sheet.open} />
      </ActionBar>
      {sheet.isOpen && (
        <BottomSheet
          title={t('team.join.request')}
          message={t('team.join.description', { name: team.name })}
          onClose={sheet.close}
        >
          <JerseyField control={form.control} name="jersey" member={{ teamId: team.id, userId }} />
          <TextField
            control={form.control}
            name="message"
            isOptional
            multiline
            minHeight={88}
            label={t('team.join.message')}
            placeholder={t('team.join.messagePlaceholder')}
          />
          <SubmitFooter label={t('team.join.send')} mutation={requestToJoin} onSubmit={submitForm} />
        </BottomSheet>
      )}
    </>
  );
}
