import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ContentColor, Icon, TeamLogo, Text, Touchable } from '@/components/ui';
import type { SeededTeam } from '@domain/playoff/types';

const ROW_CLASS = 'h-touch flex-row items-center gap-1 pl-2 pr-3';

const COLORS_BY_STATE = {
  undecided: { name: 'primary', score: 'primary' },
  advanced: { name: 'primary', score: 'accent' },
  eliminated: { name: 'tertiary', score: 'tertiary' },
} satisfies Record<string, { name: ContentColor; score: ContentColor }>;

function getTeamState(teamId: string, winnerTeamId: string | null): keyof typeof COLORS_BY_STATE {
  if (winnerTeamId === null) return 'undecided';
  return winnerTeamId === teamId ? 'advanced' : 'eliminated';
}

type Props = {
  /** Undefined until the previous game is final. */
  team: SeededTeam | undefined;
  score?: number | null;
  winnerTeamId?: string | null;
};

export function MatchTeamRow({ team, score = null, winnerTeamId = null }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!team) {
    return (
      <View className={ROW_CLASS}>
        <View className="ml-4 w-6 items-center">
          <Icon name="shield-outline" color="tertiary" />
        </View>
        <Text variant="caption" color="tertiary" numberOfLines={2} className="flex-1">
          {t('playoff.undecided')}
        </Text>
      </View>
    );
  }

  const colors = COLORS_BY_STATE[getTeamState(team.id, winnerTeamId)];
  const label = `${t('playoff.seed', { seed: team.seed })}, ${team.name}`;
  return (
    <Touchable
      label={score === null ? label : `${label}, ${score}`}
      onPress={() => navigation.navigate('Team', { teamId: team.id })}
      className={ROW_CLASS}
    >
      <Text variant="microStrong" color="tertiary" className="w-3 text-center">
        {team.seed}
      </Text>
      <TeamLogo team={team} size={24} />
      <Text variant="captionStrong" color={colors.name} numberOfLines={2} className="flex-1">
        {team.name}
      </Text>
      <Text variant="numeralMedium" color={colors.score}>
        {score}
      </Text>
    </Touchable>
  );
}
