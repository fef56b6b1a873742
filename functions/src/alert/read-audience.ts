import type { AlertAudience } from '@domain/alert/types';
import { isStaffMembership } from '@domain/team/membership';
import type { Membership } from '@domain/team/types';

import { readDocumentsWhereIn } from './chunked-query';
import { collections, operatorsQuery } from '../lib/collections';

function readMembers(teamIds: string[]): Promise<Membership[]> {
  return readDocumentsWhereIn(collections.memberships.where('status', '==', 'approved'), 'teamId', teamIds);
}

/** The id of a user who belongs to several of the teams is repeated. */
export async function readAudienceUserIds(audience: AlertAudience): Promise<string[]> {
  switch (audience.kind) {
    case 'users':
      return audience.userIds;
    case 'teamMembers':
      return (await readMembers(audience.teamIds)).map((member) => member.userId);
    case 'teamStaff':
      return (await readMembers(audience.teamIds)).filter(isStaffMembership).map((member) => member.userId);
    case 'operators':
      return (await operatorsQuery.get()).docs.map((user) => user.id);
  }
}
