import { CreateTeamScreen, EditTeamScreen, TeamAdminScreen, TeamScreen } from '@/features/team';

import { Stack } from '../stack';

export type TeamRouteParams = {
  Team: { teamId: string; tab?: 'roster' | 'games' | 'board'; isInvitation?: boolean };
  CreateTeam: undefined;
  EditTeam: { teamId: string };
  TeamAdmin: { teamId: string };
};

export const teamRoutes = (
  <>
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
    <Stack.Screen name="EditTeam" component={EditTeamScreen} />
    <Stack.Screen name="TeamAdmin" component={TeamAdminScreen} />
  </>
);
