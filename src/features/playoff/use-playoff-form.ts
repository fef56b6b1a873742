import { useFieldArray, type UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '@/lib/use-schema-form';
import { getDefaultTeamCount, listPairings } from '@domain/playoff/pairings';
import { type PlayoffFormOutput, playoffFormSchema, type PlayoffFormValues } from '@domain/playoff/schemas';
import type { Pairing, PlayoffRound } from '@domain/playoff/types';
import type { Season } from '@domain/season/types';
import { DAY_MS, getSeoulDate } from '@domain/time/seoul-time';

const DEFAULT_DAY_OFFSETS: Record<PlayoffRound, number> = { quarterfinal: 3, semifinal: 7, final: 14 };
const LAST_START_HOUR = 22;
const GAME_INTERVAL_HOURS = 2;

/** A round's games follow each other on one day, and the top seed plays last. */
function buildDefaultSlot({ round, seeds: [seed] }: Pairing, rink = ''): PlayoffFormValues['slots'][number] {
  return {
    date: getSeoulDate(Date.now() + DEFAULT_DAY_OFFSETS[round] * DAY_MS),
    time: `${LAST_START_HOUR - (seed - 1) * GAME_INTERVAL_HOURS}:00`,
    rink,
  };
}

type PlayoffForm = {
  form: UseFormReturn<PlayoffFormValues, unknown, PlayoffFormOutput>;
  teamCount: number;
  pairings: Pairing[];
  /** Keeps the values of the games that both brackets have. */
  changeTeamCount(teamCount: number): void;
};

export function usePlayoffForm(season: Season): PlayoffForm {
  const form = useSchemaForm(playoffFormSchema, {
    slots: listPairings(getDefaultTeamCount(season)).map((pairing) => buildDefaultSlot(pairing)),
  });
  const { fields, replace } = useFieldArray({ control: form.control, name: 'slots' });
  const teamCount = fields.length + 1;
  const pairings = listPairings(teamCount);

  function changeTeamCount(nextTeamCount: number): void {
    const slots = form.getValues('slots');
    replace(
      listPairings(nextTeamCount).map(
        (pairing) => slots[pairings.indexOf(pairing)] ?? buildDefaultSlot(pairing, slots[0]?.rink),
      ),
    );
  }

  return { form, teamCount, pairings, changeTeamCount };
}
