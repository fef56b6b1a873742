import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Section, Text } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import { type SeasonRecord, sumCareerCounters } from '@domain/career/season-records';
import { buildStatLine, type StatVariant } from '@domain/career/stat-line';
import type { PlayerCounters } from '@domain/statistics/types';

import { formatStatLine } from '../stat-text';

const CELL_CLASSES: Record<StatVariant, string> = { skater: 'w-9 text-center', goalie: 'w-10 text-center' };

type RowProps = { title: string; subtitle?: string; counters: PlayerCounters; variant: StatVariant };

function SeasonRow({ title, subtitle, counters, variant }: RowProps): ReactElement {
  return (
    <View
      accessible
      aria-label={joinDetails(title, subtitle, formatStatLine(counters, variant))}
      className="flex-row items-center"
    >
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="micro" color="tertiary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {buildStatLine(counters, variant).map(({ name, value, isKeyStat }) => (
        <Text
          key={name}
          variant="numeral"
          color={isKeyStat ? 'accent' : 'secondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className={CELL_CLASSES[variant]}
        >
          {value}
        </Text>
      ))}
    </View>
  );
}

type Props = { records: SeasonRecord[]; variant: StatVariant };

export function SeasonTable({ records, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const careerCounters = sumCareerCounters(records);
  return (
    <Section title={t('player.table.title')}>
      <Card className="gap-2 py-3 pl-4 pr-3">
        <View aria-hidden className="flex-row">
          <Text variant="caption" color="tertiary" allowFontScaling={false} className="flex-1">
            {t('player.table.season')}
          </Text>
          {buildStatLine(careerCounters, variant).map(({ name }) => (
            <Text
              key={name}
              variant="caption"
              color="tertiary"
              allowFontScaling={false}
              className={CELL_CLASSES[variant]}
            >
              {t(`player.table.columns.${name}`)}
            </Text>
          ))}
        </View>
        {records.map(({ season, counters }) => (
          <SeasonRow
            key={season.id}
            title={season.name}
            subtitle={joinDetails(season.divisionName, season.format === 'knockout' && t('game.playoffs'))}
            counters={counters}
            variant={variant}
          />
        ))}
        <View className="mr-1 h-px bg-border" />
        <SeasonRow title={t('player.table.career')} counters={careerCounters} variant={variant} />
      </Card>
    </Section>
  );
}
