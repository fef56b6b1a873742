import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section, StatRow } from '@/components/ui';
import { formatSeasonName, useStandings } from '@/features/season';
import type { Season } from '@domain/season/types';
import { calculateStandings } from '@domain/standings/calculate-standings';

const RECORD_COLUMNS = ['wins', 'losses', 'overtimeLosses', 'ties', 'points'] as const;
const NO_VALUE = '–';

type Props = { season: Season; teamId: string };

/** The team's row of a season's standings. */
export function SeasonRecordCard({ season, teamId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: standings } = useStandings(season.id);
  const rows = standings ? calculateStandings(Object.values(standings.results), season) : [];
  const record = rows.find((row) => row.teamId === teamId);

  return (
    <Section
      title={formatSeasonName(season)}
      caption={t('team.games.openStandings')}
      onCaptionPress={() => navigation.navigate('Season', { seasonId: season.id })}
    >
      <Card className="px-2 py-3">
        <StatRow
          stats={[
            {
              label: t('team.games.rank'),
              value: record?.gamesPlayed ? record.rank : NO_VALUE,
              color: 'accent',
            },
            ...RECORD_COLUMNS.map((column) => ({
              label: t(`league.standings.columns.${column}`),
              value: record?.[column] ?? NO_VALUE,
            })),
          ]}
        />
      </Card>
    </Section>
  );
}
