import type { Profile } from '../account/types';
import type { Membership, Team, TeamSummary } from '../team/types';

export type TeamEntry = TeamSummary & Pick<Team, 'memberCount'>;

export type PlayerEntry = Pick<Profile, 'id' | 'displayName' | 'photoKey' | 'position' | 'jersey'> & {
  /** One for each approved membership. They distinguish players who share a name. */
  uniforms: Pick<Membership, 'teamId' | 'jersey'>[];
};

/** `searchIndex/{shardId}`. A shard holds one of the two maps, keyed by team id or user id. */
export type SearchShard = {
  id: string;
  teams?: Record<string, TeamEntry>;
  players?: Record<string, PlayerEntry>;
};
