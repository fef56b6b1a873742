import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, TeamLogo, Text } from '@/components/ui';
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

  function renderEntrant(seed: number): ReactElement {
    const previousIndex = pairings
      .slice(0, index)
      .map(({ seeds }) => seeds[0])
      .lastIndexOf(seed);
    const team = previousIndex === -1 ? seededTeams[seed - 1] : undefined;
    return (
      <View className="shrink flex-row items-center gap-1.5">
        {team ? (
          <TeamLogo team={team} size={28} />
        ) : (
          <Icon name="shield-outline" size={24} color="tertiary" />
        )}
        <Text
          variant="bodyStrong"
          color={team ? 'primary' : 'secondary'}
          numberOfLines={2}
          className="shrink"
        >
          {team?.name ?? t('playoff.start.gameWinner', { number: previousIndex + 1 })}
        </Text>
      </View>
    );
  }

  return (
    <View className={`gap-3 pb-1.5 ${index === 0 ? '' : 'border-t border-border pt-4'}`}>
      <View className="items-start gap-2">
        <Badge
          tone={pairing.round === 'final' ? 'accent' : 'info'}
          label={joinDetails(
            t('playoff.start.gameNumber', { number: index + 1 }),
            t(`playoff.rounds.${pairing.round}`),
          )}
        />
        <View className="max-w-full flex-row items-center gap-2.5">
          {renderEntrant(pairing.seeds[0])}
          <Text variant="caption" color="tertiary">
            vs
          </Text>
          {renderEntrant(pairing.seeds[1])}
        </View>
      </View>
      <SlotFields
        control={control}
        seasonId={seasonId}
        names={{ date: `slots.${index}.date`, time: `slots.${index}.time`, rink: `slots.${index}.rink` }}
      />
    </View>
  );
}
