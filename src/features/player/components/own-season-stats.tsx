import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section, StatRow, Touchable } from '@/components/ui';
import { getMainVariant } from '@domain/career/stat-line';

import { useOwnCurrentRecord } from '../hooks';
import { buildLabelledStats, formatShortSeasonName, formatStatLine } from '../stat-text';

const STAT_COUNT = 4;

export function OwnSeasonStats(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const record = useOwnCurrentRecord();
  if (!record) return null;

  const variant = getMainVariant(record);
  return (
    <Section title={t('player.ownSeason')} caption={formatShortSeasonName(record.season)}>
      <Touchable
        label={formatStatLine(record.counters, variant)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
      >
        <Card className="px-2 py-3">
          <StatRow stats={buildLabelledStats(record.counters, variant).slice(0, STAT_COUNT)} />
        </Card>
      </Touchable>
    </Section>
  );
}
