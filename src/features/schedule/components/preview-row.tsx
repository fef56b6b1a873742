import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, TeamLogo, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { CheckedRow } from '@domain/schedule/check-schedule';
import type { TeamSummary } from '@domain/team/types';
import { parseSeoulTime } from '@domain/time/seoul-time';

import { IssueList } from './issue-list';
import { formatIssue } from '../format-issue';

const LOGO_SIZE = 24;

function TeamLine({ team }: { team: TeamSummary | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      {team ? (
        <TeamLogo team={team} size={LOGO_SIZE} />
      ) : (
        <Icon name="help-circle-outline" size={LOGO_SIZE} color="danger" />
      )}
      <Text variant="bodyStrong" color={team ? 'primary' : 'danger'} numberOfLines={1} className="flex-1">
        {team?.name ?? t('schedule.preview.chooseTeam')}
      </Text>
    </View>
  );
}

type Props = { row: CheckedRow; onPress(): void };

export function PreviewRow({ row, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { rowNumber, date, time, homeTeam, awayTeam, rink, issues } = row;
  const rowName = t('schedule.preview.row', { rowNumber });
  const dateText = date && formatTime(parseSeoulTime(date), 'dayWithYear');
  const issueTexts = issues.map((issue) => formatIssue(issue, rowNumber));

  return (
    <Touchable
      label={joinDetails(rowName, homeTeam?.name, awayTeam?.name, dateText, time, rink, ...issueTexts)}
      onPress={onPress}
      className="gap-2 px-4 py-3"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="captionStrong" color={date ? 'secondary' : 'danger'}>
          {dateText ?? t('schedule.preview.chooseDate')}
        </Text>
        <Text variant="caption" color="tertiary">
          {rowName}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <TeamLine team={homeTeam} />
          <TeamLine team={awayTeam} />
        </View>
        <View className="max-w-[38%] items-end">
          <Text variant="numeralMedium" color={time ? 'primary' : 'danger'}>
            {time ?? '--:--'}
          </Text>
          <Text variant="caption" color="tertiary" numberOfLines={1} className="max-w-full">
            {rink}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} color="tertiary" />
      </View>
      <IssueList row={row} />
    </Touchable>
  );
}
