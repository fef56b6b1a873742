import type { ReactElement, ReactNode } from 'react';

import { QueryView, ScrollContent } from '@/components/ui';

import { CareerList } from './career-list';
import { CareerSkeleton } from './career-skeleton';
import { PlayerTeams } from './player-teams';
import type { Career } from '../use-career';

type Props = {
  career: Career;
  /** Shown first, in every state. */
  header?: ReactNode;
  emptyState: ReactElement;
};

/** The body of a profile: the player's records, or their loading, error or empty state. */
export function CareerContent({ career, header, emptyState }: Props): ReactElement {
  if (career.selection) return <CareerList career={career} selection={career.selection} header={header} />;
  return (
    <ScrollContent>
      {header}
      <QueryView query={career.recordsQuery} skeleton={<CareerSkeleton />}>
        {() => emptyState}
      </QueryView>
      <PlayerTeams memberships={career.memberships} />
    </ScrollContent>
  );
}
