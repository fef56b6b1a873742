import { saveLeagueCallable } from '@domain/season/callables';

import { backdateGameHistory, backdateInquiries } from './backdate-activity';
import { backdateAlerts } from './backdate-alerts';
import { DEMO_IDS } from './demo-league';
import { getCyclicItem } from './random';
import { seedDivision1, seedDivision2 } from './seed-current-seasons';
import { seedAttendance, seedInquiries, seedJoinRequests, seedMeasurements } from './seed-member-activity';
import { seedPastSeason } from './seed-past-season';
import { createDemoClient, type DemoLeague, getDemoTeam, seedTeams } from './seed-teams';
import { seedDemoBoards } from '../demo-board/seed-demo-boards';

function reportProgress(subject: string): void {
  console.log(`Seeded ${subject} (${Math.round(process.uptime())} s).`);
}

async function seedSeasons(league: DemoLeague): Promise<void> {
  await league.operator.call(saveLeagueCallable, { leagueId: DEMO_IDS.league, name: '서울 클럽리그' });
  await seedPastSeason(league);
  await seedDivision1(league);
  await seedDivision2(league);
  await backdateGameHistory();
}

async function seedCommunity(league: DemoLeague): Promise<void> {
  const { operator } = league;
  const iceOwls = getDemoTeam(league, DEMO_IDS.teams.iceOwls);
  const { id: teamId, headCoach, players: teammates } = iceOwls;
  const player = getCyclicItem(teammates, 0);
  const otherPlayers = league.teams
    .filter((team) => team !== iceOwls)
    .map((team) => getCyclicItem(team.players, 0));

  await createDemoClient('정새봄', { position: 'F', hand: 'R', jersey: 23 });
  await seedMeasurements(player);
  await seedAttendance(iceOwls);
  await seedDemoBoards({ teamId, operator, headCoach, teammates, otherPlayers });
  await seedInquiries(player, operator);
  await seedJoinRequests(teamId);
  await backdateInquiries();
  await backdateAlerts();
}

async function seedDemoLeague(): Promise<void> {
  const operator = await createDemoClient('이서연', { isOperator: true });
  const league = { operator, teams: await seedTeams() };
  reportProgress('teams and players');
  await seedSeasons(league);
  reportProgress('seasons and games');
  await seedCommunity(league);
  reportProgress('boards and alerts');
}

seedDemoLeague().then(() => process.exit(0));
