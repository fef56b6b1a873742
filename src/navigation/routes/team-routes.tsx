export type TeamRouteParams = {
  Team: { teamId: string; tab?: 'roster' | 'games' | 'board'; isInvitation?: boolean };
  CreateTeam: undefined;
  TeamAdmin: { teamId: string };
};

export const teamRoutes = <></>;
