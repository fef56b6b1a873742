import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { TeamSummary } from '@domain/team/types';

import type { FormFieldProps } from './field';
import { SelectField } from './select-field';
import { TeamLogo } from './team-logo';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & { teams: TeamSummary[] };

/** The field's value is the id of one of `teams`. */
export function TeamSelectField<Values extends FieldValues, Output>({
  teams,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const options = teams.map((team) => ({
    value: team.id,
    label: team.name,
    leading: <TeamLogo team={team} size={26} />,
  }));
  return <SelectField {...fieldProps} options={options} />;
}
