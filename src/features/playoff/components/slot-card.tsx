import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, DateTimeField, Text, TextField } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import type { PlayoffFormOutput, PlayoffFormValues } from '@domain/playoff/schemas';
import type { Pairing } from '@domain/playoff/types';
import type { TeamSummary } from '@domain/team/types';

type Props = {
  control: Control<PlayoffFormValues, unknown, PlayoffFormOutput>;
  pairings: Pairing[];
  pairing: Pairing;
  seededTeams: TeamSummary[];
  onRinkBlur(): void;
};

export function SlotCard({ control, pairings, pairing, seededTeams, onRinkBlur }: Props): ReactElement {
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
    <Card className="gap-3 p-4">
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
      <View className="flex-row gap-2">
        <DateTimeField
          control={control}
          name={`slots.${index}.date`}
          mode="date"
          label={t('playoff.start.date')}
          className="flex-1"
        />
        <DateTimeField
          control={control}
          name={`slots.${index}.time`}
          mode="time"
          label={t('playoff.start.time')}
          className="w-28"
        />
      </View>
      <TextField
        control={control}
        name={`slots.${index}.rink`}
        label={t('playoff.start.rink')}
        returnKeyType="done"
        onBlur={onRinkBlur}
      />
    </Card>
  );
}
