import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, DiscardGuard, FormContent, Section, SegmentedControl } from '@/components/ui';
import { playSuccessHaptic } from '@/lib/haptics';
import { useCallable } from '@/lib/use-callable';
import { startPlayoffsCallable, type StartPlayoffsInput } from '@domain/playoff/callables';
import { listTeamCounts } from '@domain/playoff/pairings';
import type { Season } from '@domain/season/types';
import { listTableRows } from '@domain/standings/table-rows';
import type { Standings } from '@domain/standings/types';

import { SeedList } from './seed-list';
import { SlotSection } from './slot-section';
import { usePlayoffForm } from '../use-playoff-form';

type Props = { season: Season; standings: Standings };

export function StartPlayoffsForm({ season, standings }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, teamCount, pairings, changeTeamCount } = usePlayoffForm(season);
  const [playoffSeasonId] = useState(randomUUID);
  // Only teams that share a rank follow this order, so the seeds stay valid when a result arrives.
  const [orderedTeamIds, setOrderedTeamIds] = useState(season.teamIds);
  const [unconfirmedInput, setUnconfirmedInput] = useState<StartPlayoffsInput | null>(null);
  const startPlayoffs = useCallable(startPlayoffsCallable, {
    onSuccess: playSuccessHaptic,
    onSettled: () => setUnconfirmedInput(null),
  });

  const rows = listTableRows(standings, { ...season, teamIds: orderedTeamIds });
  const seededTeams = rows.slice(0, teamCount).map((row) => row.team);
  const requestConfirmation = form.handleSubmit(({ slots }) =>
    setUnconfirmedInput({
      seasonId: season.id,
      playoffSeasonId,
      seededTeamIds: seededTeams.map(({ id }) => id),
      slots,
    }),
  );

  return (
    <FormContent
      footer={
        <Button
          label={t('playoff.start.title')}
          isLoading={startPlayoffs.isPending}
          onPress={requestConfirmation}
        />
      }
    >
      <Section title={t('playoff.start.teamCount')}>
        <SegmentedControl
          options={listTeamCounts(season).map((value) => ({ value, label: `${value}` }))}
          value={teamCount}
          onChange={changeTeamCount}
        />
      </Section>
      <Section title={t('playoff.start.seeds')} caption={t('playoff.start.seedsCaption')}>
        <SeedList rows={rows} teamCount={teamCount} onReorder={setOrderedTeamIds} />
      </Section>
      <Section title={t('playoff.start.games')}>
        {pairings.map((pairing, index) => (
          <SlotSection
            key={`${teamCount}/${index}`}
            control={form.control}
            pairings={pairings}
            pairing={pairing}
            seededTeams={seededTeams}
            seasonId={season.id}
          />
        ))}
      </Section>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !startPlayoffs.isSuccess} />
      {unconfirmedInput && (
        <ConfirmSheet
          title={t('playoff.start.confirmTitle', { teamCount })}
          message={t('playoff.start.confirmMessage')}
          confirmLabel={t('playoff.start.confirm')}
          isLoading={startPlayoffs.isPending}
          onConfirm={() => startPlayoffs.mutate(unconfirmedInput)}
          onClose={() => setUnconfirmedInput(null)}
        />
      )}
    </FormContent>
  );
}
