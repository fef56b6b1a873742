import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  QueryView,
  RowGroup,
  Section,
  Skeleton,
  SkeletonBlock,
  StatRow,
} from '@/components/ui';
import { useRoster } from '@/features/membership';
import { combineQueries } from '@/lib/query-state';
import { POSITIONS } from '@domain/account/types';
import { type AttendanceGroups, groupRosterByAnswer } from '@domain/attendance/attendance';
import { ATTENDANCE_ANSWERS } from '@domain/attendance/types';
import type { Game } from '@domain/game/types';
import { isStaffMembership } from '@domain/team/membership';
import { sortByJersey } from '@domain/team/roster';
import type { Membership } from '@domain/team/types';

import { AnswerGroup } from './answer-group';
import { AttendancePicker } from './attendance-picker';
import { useTeamAttendance } from '../hooks';

function AnswerSummary({ groups, isStaff }: { groups: AttendanceGroups; isStaff: boolean }): ReactElement {
  const { t } = useTranslation();
  const positionStats = POSITIONS.map((position) => ({
    label: t(`common.positions.${position}`),
    value: groups.going.filter((member) => member.position === position).length,
  }));
  const hasGoalie = groups.going.some((member) => member.position === 'G');
  const groupNames = isStaff ? ([...ATTENDANCE_ANSWERS, 'unanswered'] as const) : ATTENDANCE_ANSWERS;
  const filledGroupNames = groupNames.filter((groupName) => groups[groupName].length > 0);

  return (
    <>
      {isStaff && !hasGoalie && <Banner tone="danger" icon="warning" message={t('attendance.noGoalie')} />}
      <Card className="p-3">
        <StatRow
          stats={[
            { label: t('attendance.answers.going'), value: groups.going.length, color: 'accent' },
            ...positionStats,
          ]}
        />
      </Card>
      {filledGroupNames.length > 0 && (
        <RowGroup>
          {filledGroupNames.map((groupName) => (
            <AnswerGroup key={groupName} groupName={groupName} members={groups[groupName]} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

type Props = { game: Game; membership: Membership };

/** A member's own answer and their team's. Staff also see who has not answered and a missing goalie. */
export function TeamAttendance({ game, membership }: Props): ReactElement {
  const { t } = useTranslation();
  const query = combineQueries({
    roster: useRoster(membership.teamId),
    attendances: useTeamAttendance(game, membership.teamId),
  });
  return (
    <Section title={t('attendance.title')} caption={membership.team.name}>
      <AttendancePicker game={game} membership={membership} />
      <QueryView
        isCompact
        query={query}
        skeleton={
          <Skeleton className="">
            <SkeletonBlock className="h-20 rounded-card" />
          </Skeleton>
        }
      >
        {({ roster, attendances }) => (
          <AnswerSummary
            groups={groupRosterByAnswer(sortByJersey(roster), attendances)}
            isStaff={isStaffMembership(membership)}
          />
        )}
      </QueryView>
    </Section>
  );
}
