import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ChoiceField, DiscardGuard, ErrorBanner, FormContent } from '@/components/ui';
import type { SeasonWithTeams } from '@/features/schedule';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useSchemaForm } from '@/lib/use-schema-form';
import { LIMITS } from '@domain/limits';
import { addDays } from '@domain/schedule/calendar';
import { saveSeasonCallable } from '@domain/season/callables';
import { buildSeasonFormValues, seasonFormSchema, type SeasonSettings } from '@domain/season/form-schemas';
import { areTeamsLocked, DEFAULT_SEASON_RULES } from '@domain/season/rules';
import { getSeoulDate } from '@domain/time/seoul-time';

import { GameRulesFields } from './game-rules-fields';
import { PointsFields } from './points-fields';
import { SeasonDetailsFields } from './season-details-fields';
import { SeasonTeamsField } from './season-teams-field';
import { TieBreakersField } from './tie-breakers-field';

const DEFAULT_SEASON_DAY_COUNT = 180;
const PLAYOFF_TEAM_COUNTS = Array.from(
  { length: LIMITS.season.playoffTeamCount - 1 },
  (_, index) => index + 2,
);

function buildDefaultSettings(): SeasonSettings {
  const startsOn = getSeoulDate(Date.now());
  const endsOn = addDays(startsOn, DEFAULT_SEASON_DAY_COUNT);
  return {
    name: '',
    divisionName: null,
    startsOn,
    endsOn,
    active: true,
    teamIds: [],
    rules: DEFAULT_SEASON_RULES,
  };
}

type Props = {
  leagueId: string;
  seasonId: string;
  /** The season to edit. Without it the form creates one. */
  saved?: SeasonWithTeams;
  onSaved(): void;
};

export function SeasonForm({ leagueId, seasonId, saved, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const saveSeason = useCallable(saveSeasonCallable, { meta: { isErrorShownInline: true } });
  const { control, formState, handleSubmit, setFocus, setValue } = useSchemaForm(
    seasonFormSchema,
    buildSeasonFormValues(saved?.season ?? buildDefaultSettings()),
  );
  const playoffOptions = [
    { value: 0, label: t('operator.rules.noPlayoffs') },
    ...PLAYOFF_TEAM_COUNTS.map((value) => ({
      value,
      label: t('operator.rules.topTeams', { teamCount: value }),
    })),
  ];

  function handleSaved(): void {
    showSuccessToast(t('operator.season.saved'));
    onSaved();
  }

  const submitForm = handleSubmit((settings) =>
    saveSeason.mutate({ ...settings, leagueId, seasonId }, { onSuccess: handleSaved }),
  );
  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 ? (
        <Banner tone="danger" icon="alert-circle" message={t('operator.season.invalid')} />
      ) : (
        <ErrorBanner error={saveSeason.error} />
      )}
      <Button label={t('operator.season.submit')} isLoading={saveSeason.isPending} onPress={submitForm} />
    </>
  );

  return (
    <FormContent footer={footer}>
      <SeasonDetailsFields control={control} setFocus={setFocus} />
      <SeasonTeamsField
        control={control}
        savedTeams={saved?.teams ?? []}
        isLocked={saved !== undefined && areTeamsLocked(saved.season)}
      />
      <GameRulesFields control={control} />
      {saved?.season.format !== 'knockout' && (
        <>
          <PointsFields control={control} setValue={setValue} />
          <TieBreakersField control={control} />
          <ChoiceField
            control={control}
            name="rules.playoffTeamCount"
            label={t('operator.rules.playoffLine')}
            hint={t('operator.rules.playoffLineHint')}
            options={playoffOptions}
          />
        </>
      )}
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !saveSeason.isSuccess} />
    </FormContent>
  );
}
