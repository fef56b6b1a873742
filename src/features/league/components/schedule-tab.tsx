import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, EmptyState, SegmentedControl } from '@/components/ui';
import { useOwnTeamIds } from '@/features/membership';
import type { Season } from '@domain/season/types';

import { ScheduleList } from './schedule-list';
import {
  type ResultSection,
  SCHEDULE_SECTIONS,
  type ScheduleScope,
  type ScheduleSection,
  useResultSchedule,
  useUpcomingSchedule,
} from '../schedule-hooks';

type SectionProps = { scope: ScheduleScope; emptyState: ReactElement };

function UpcomingGames({ scope, emptyState }: SectionProps): ReactElement {
  return <ScheduleList query={useUpcomingSchedule(scope)} emptyState={emptyState} />;
}

function ResultGames({
  scope,
  section,
  emptyState,
}: SectionProps & { section: ResultSection }): ReactElement {
  return <ScheduleList query={useResultSchedule(scope, section)} emptyState={emptyState} />;
}

export function ScheduleTab({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation();
  const ownTeamIds = useOwnTeamIds().teamIds.filter((teamId) => season.teamIds.includes(teamId));
  const isOver = !season.active || season.championTeamId !== null;
  const [section, setSection] = useState<ScheduleSection>(isOver ? 'final' : 'upcoming');
  const [isOwnTeamsSelected, setIsOwnTeamsSelected] = useState(false);
  const isFiltered = isOwnTeamsSelected && ownTeamIds.length > 0;
  const scope = { seasonId: season.id, teamIds: isFiltered ? ownTeamIds : undefined };

  const clearFilter = {
    label: t('league.schedule.showAllTeams'),
    onPress: () => setIsOwnTeamsSelected(false),
  };
  const emptyState = (
    <EmptyState
      icon="calendar"
      title={t(`league.schedule.emptyTitles.${section}`)}
      message={t(`league.schedule.emptyMessages.${section}`)}
      action={isFiltered ? clearFilter : undefined}
    />
  );

  return (
    <>
      <View className="gap-1 px-gutter pb-1 pt-3">
        <SegmentedControl
          options={SCHEDULE_SECTIONS.map((value) => ({
            value,
            label: t(`league.schedule.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
        {ownTeamIds.length > 0 && (
          <View role="radiogroup" className="flex-row gap-1.5">
            <Chip
              label={t('league.schedule.allTeams')}
              isSelected={!isFiltered}
              onPress={clearFilter.onPress}
            />
            <Chip
              label={t('league.schedule.myTeams')}
              isSelected={isFiltered}
              onPress={() => setIsOwnTeamsSelected(true)}
            />
          </View>
        )}
      </View>
      {section === 'upcoming' ? (
        <UpcomingGames scope={scope} emptyState={emptyState} />
      ) : (
        <ResultGames key={section} scope={scope} section={section} emptyState={emptyState} />
      )}
    </>
  );
}
