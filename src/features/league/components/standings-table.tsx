import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RowGroup, TeamLogo, Text, Touchable } from '@/components/ui';
import { useOwnTeamIds } from '@/features/membership';
import type { TableRow } from '@domain/standings/table-rows';

const COLUMNS = [
  { field: 'gamesPlayed', width: 25 },
  { field: 'wins', width: 22 },
  { field: 'losses', width: 20 },
  { field: 'overtimeLosses', width: 31 },
  { field: 'ties', width: 19 },
  { field: 'points', width: 30 },
  { field: 'goalsFor', width: 26 },
  { field: 'goalsAgainst', width: 26 },
] as const;

/** At normal text size. A narrower window has no room for full names beside the eight columns. */
const FULL_NAME_MIN_WINDOW_WIDTH = 375;

function HeaderRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="h-9 flex-row items-center pl-[34px] pr-1.5">
      <Text variant="micro" color="tertiary" allowFontScaling={false} className="flex-1">
        {t('league.standings.team')}
      </Text>
      {COLUMNS.map(({ field, width }) => (
        <Text
          key={field}
          variant="micro"
          color="tertiary"
          allowFontScaling={false}
          className="text-center"
          style={{ width }}
        >
          {t(`league.standings.columns.${field}`)}
        </Text>
      ))}
    </View>
  );
}

type RowProps = { row: TableRow; isOwn: boolean; hasFullName: boolean };

function TeamRow({ row, isOwn, hasFullName }: RowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labelParts = [
    t('league.standings.rank', { rank: row.rank }),
    row.team.name,
    ...COLUMNS.map(({ field }) => `${t(`league.standings.columns.${field}`)} ${row[field]}`),
    row.isInPlayoffPosition && t('league.standings.playoffPosition'),
    isOwn && t('league.myTeam'),
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Team', { teamId: row.teamId })}
      className={`min-h-[47px] flex-row items-center pl-1 pr-1.5 ${isOwn ? 'bg-accentTint' : ''}`}
    >
      {row.isInPlayoffPosition && <View className="absolute bottom-0 left-0 top-0 w-[3px] bg-info" />}
      <Text variant="numeral" color="secondary" className="w-6 text-center">
        {row.rank}
      </Text>
      <TeamLogo team={row.team} size={25} />
      <Text variant="label" numberOfLines={2} className="ml-1.5 flex-1">
        {hasFullName ? row.team.name : row.team.shortName}
      </Text>
      {COLUMNS.map(({ field, width }) => (
        <Text
          key={field}
          variant={field === 'points' ? 'numeralMedium' : 'numeral'}
          color={field === 'points' ? 'accent' : 'secondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-center"
          style={{ width }}
        >
          {row[field]}
        </Text>
      ))}
    </Touchable>
  );
}

export function StandingsTable({ rows }: { rows: TableRow[] }): ReactElement {
  const { teamIds: ownTeamIds } = useOwnTeamIds();
  const { width, fontScale } = useWindowDimensions();
  const hasFullNames = width / fontScale >= FULL_NAME_MIN_WINDOW_WIDTH;
  return (
    <RowGroup>
      <HeaderRow />
      {rows.map((row) => (
        <TeamRow
          key={row.teamId}
          row={row}
          isOwn={ownTeamIds.includes(row.teamId)}
          hasFullName={hasFullNames}
        />
      ))}
    </RowGroup>
  );
}
