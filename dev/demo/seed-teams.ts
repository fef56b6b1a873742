import { HANDS, POSITIONS } from '@domain/account/types';
import { setMemberRoleCallable } from '@domain/team/callables';
import type { Role } from '@domain/team/types';
import pMap from 'p-map';

import { DEMO_IDS, DEMO_LOGINS } from './demo-league';
import { drawTeamLogo } from './draw-team-logo';
import { createRandom } from './random';
import { TEAM_DEFINITIONS, type TeamDefinition } from './team-definitions';
import type { AccountOptions } from '../emulator/accounts';
import { type Client, createClient } from '../emulator/client';
import { uploadPhoto } from '../emulator/upload-photo';
import { registerTeam } from '../season-file/register-team';

export type DemoTeam = TeamDefinition & { headCoach: Client; players: Client[] };
export type DemoLeague = { operator: Client; teams: DemoTeam[] };

const LOGIN_BY_NAME: Record<string, keyof typeof DEMO_LOGINS> = {
  김도윤: 'player',
  문지호: 'goalie',
  박성호: 'headCoach',
  이서연: 'operator',
  정새봄: 'newcomer',
};

const ROLE_BY_NAME: Record<string, Role> = {
  이준서: 'captain',
  배건우: 'coach',
  신재이: 'manager',
  한지우: 'captain',
  홍태경: 'manager',
  서주원: 'captain',
  권나윤: 'captain',
  백승민: 'captain',
  조현성: 'captain',
};

/** Creates a Korean account, with its fixed id and email if the name belongs to a demo login. */
export function createDemoClient(displayName: string, options: AccountOptions = {}): Promise<Client> {
  const login = LOGIN_BY_NAME[displayName];
  const identity = login && { userId: DEMO_IDS.users[login], email: DEMO_LOGINS[login].email };
  return createClient({ displayName, language: 'ko', ...options, ...identity });
}

export function getDemoTeam({ teams }: DemoLeague, teamId: string): DemoTeam {
  const team = teams.find(({ id }) => id === teamId);
  if (!team) throw new Error(`The demo league has no team ${teamId}.`);
  return team;
}

function createPlayers({ id, roster }: TeamDefinition): Promise<Client[]> {
  return Promise.all(
    POSITIONS.flatMap((position) =>
      Object.entries(roster[position]).map(([name, jersey]) => {
        const hand = createRandom(name).drawItem(HANDS);
        return createDemoClient(name, { userId: `${id}-player-${jersey}`, position, jersey, hand });
      }),
    ),
  );
}

async function seedTeam(definition: TeamDefinition): Promise<DemoTeam> {
  const teamId = definition.id;
  const headCoach = await createDemoClient(definition.headCoachName, { userId: `${teamId}-coach` });
  const players = await createPlayers(definition);
  const logo = await drawTeamLogo(teamId);
  await registerTeam(
    { ...definition, logoKey: logo && (await uploadPhoto(headCoach, logo)) },
    headCoach,
    players,
  );

  for (const { userId, profile } of players) {
    const role = ROLE_BY_NAME[profile.displayName];
    if (role) await headCoach.call(setMemberRoleCallable, { teamId, userId, role });
  }
  return { ...definition, headCoach, players };
}

export function seedTeams(): Promise<DemoTeam[]> {
  return pMap(TEAM_DEFINITIONS, seedTeam, { concurrency: 2 });
}
