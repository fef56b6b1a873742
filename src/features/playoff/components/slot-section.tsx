import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { SlotFields } from '@/features/schedule';
import { joinDetails } from '@/lib/join-details';
import type { PlayoffFormOutput, PlayoffFormValues } from '@domain/playoff/schemas';
import type { Pairing } from '@domain/playoff/types';
import type { TeamSummary } from '@domain/team/types';

type Props = {
  control: Control<PlayoffFormValues, unknown, PlayoffFormOutput>;
  pairings: Pairing[];
  pairing: Pairing;
  seededTeams: TeamSummary[];
  seasonId: string;
};

export function SlotSection({ control, pairings, pairing, seededTeams, seasonId }: Props): ReactElement {
  const { t } = useTranslation();
  const index = pairings.indexOf(pairing);

  function formatEntrant(seed: number): string | undefined {
    const previousIndex = pairings
      .slice(0, index)
      .map(({ seeds }) => seeds[0])
      .lastIndexOf(seed);
    return previousIndex === -1
      ? seededTeams[seed - 1]?.name
      : t('playoff.start.gameWinner', { number: previousIndex + 1 });
  }

  return (
    <View className="gap-3 border-t border-border pb-1.5 pt-4">
      <View className="items-start gap-2">
        <Badge
          tone={pairing.round === 'final' ? 'accent' : 'info'}
          label={joinDetails(
            t('playoff.start.gameNumber', { number: index + 1 }),
            t(`playoff.rounds.${pairing.round}`),
          )}
        />
        <Text variant="section">{pairing.seeds.map(formatEntrant).join(' vs ')}</Text>
      </View>
      <SlotFields
        control={control}
        seasonId={seasonId}
        names={{ date: `slots.${index}.date`, time: `slots.${index}.time`, rink: `slots.${index}.rink` }}
      />
    </View>
  );
}
