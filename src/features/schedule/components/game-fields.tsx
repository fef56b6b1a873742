import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TeamSelectField } from '@/components/ui';
import type { GameFormValues } from '@domain/schedule/form-schemas';

import { SLOT_FIELD_NAMES, SlotFields } from './slot-fields';
import type { SeasonWithTeams } from '../hooks';

type Props = SeasonWithTeams & { control: Control<GameFormValues> };

export function GameFields({ control, season, teams }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TeamSelectField
        control={control}
        name="homeTeamId"
        label={t('schedule.columns.homeTeam')}
        teams={teams}
      />
      <TeamSelectField
        control={control}
        name="awayTeamId"
        label={t('schedule.columns.awayTeam')}
        teams={teams}
      />
      <SlotFields control={control} names={SLOT_FIELD_NAMES} seasonId={season.id} />
    </>
  );
}
