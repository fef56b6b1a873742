import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { SCHEDULE_COLUMNS } from '@domain/schedule/types';

import { buildDefaultSlot } from '../default-slot';
import type { SeasonWithTeams } from '../hooks';

/** A small spreadsheet that shows the expected columns with the season's own teams. */
export function PasteExample({ season, teams: [homeTeam, awayTeam] }: SeasonWithTeams): ReactElement {
  const { t } = useTranslation();
  const cells = {
    ...buildDefaultSlot(season),
    homeTeam: homeTeam?.shortName,
    awayTeam: awayTeam?.shortName,
    rink: t('schedule.paste.exampleRink'),
  };
  const headers = {
    ...t('schedule.columns', { returnObjects: true }),
    homeTeam: t('game.home'),
    awayTeam: t('game.away'),
  };

  return (
    <Card className="gap-3 p-4">
      <Text variant="bodyStrong">{t('schedule.paste.exampleTitle')}</Text>
      <View className="flex-row overflow-hidden rounded-xl border border-border bg-background">
        {SCHEDULE_COLUMNS.map((column, index) => (
          <View key={column} className={`flex-auto ${index === 0 ? '' : 'border-l border-border'}`}>
            <Text
              variant="microStrong"
              color="info"
              numberOfLines={1}
              allowFontScaling={false}
              className="bg-surfaceRaised px-1 py-1.5 text-center"
            >
              {headers[column]}
            </Text>
            <Text
              variant="micro"
              numberOfLines={1}
              allowFontScaling={false}
              className="px-1 py-2 text-center"
            >
              {cells[column]}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="secondary">
        {t('schedule.paste.exampleMessage')}
      </Text>
    </Card>
  );
}
