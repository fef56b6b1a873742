import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FormFieldProps, TextField } from '@/components/ui';
import { useRoster } from '@/features/membership';
import { LIMITS } from '@domain/limits';
import { listTakenJerseys } from '@domain/team/roster';
import type { Membership } from '@domain/team/types';

type Props<Values extends FieldValues, Output> = Pick<FormFieldProps<Values, Output>, 'control' | 'name'> & {
  member: Pick<Membership, 'teamId' | 'userId'>;
};

/** A jersey number, with the numbers of the member's teammates as its hint. */
export function JerseyField<Values extends FieldValues, Output>({
  member,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { data: roster = [] } = useRoster(member.teamId);
  const takenJerseys = listTakenJerseys(roster, member.userId);
  return (
    <TextField
      {...fieldProps}
      isOptional
      label={t('team.jersey.label')}
      placeholder={`${LIMITS.jersey.min}–${LIMITS.jersey.max}`}
      hint={
        takenJerseys.length > 0 ? t('team.jersey.takenHint', { jerseys: takenJerseys.join(', ') }) : undefined
      }
      inputMode="numeric"
      returnKeyType="done"
    />
  );
}
