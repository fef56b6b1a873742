export type LeagueRouteParams = {
  Season: { seasonId: string; tab?: 'standings' | 'schedule' | 'leaders' };
  StartPlayoffs: { seasonId: string };
};

export const leagueRoutes = <></>;
