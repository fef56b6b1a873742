import type { ReactElement } from 'react';

import { useDisclosure } from '@/lib/use-disclosure';
import type { Membership, Team } from '@domain/team/types';

import { JoinRequestBar } from './join-request-bar';
import { PendingRequestBar } from './pending-request-bar';

type Props = { team: Team; ownMembership: Membership | undefined; isInvitation: boolean };

/** The team page's main action for a user who is not a member. An invitation opens the join request at once. */
export function MembershipBar({ team, ownMembership, isInvitation }: Props): ReactElement | null {
  const sheet = useDisclosure(isInvitation);
  // Otherwise the sheet would open again after a withdrawal or departure.
  if (ownMembership && sheet.isOpen) sheet.close();

  if (ownMembership?.status === 'pending') return <PendingRequestBar request={ownMembership} />;
  if (ownMembership || team.archivedAt !== null) return null;
  return <JoinRequestBar team={team} sheet={sheet} />;
}
