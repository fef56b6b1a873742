export type GameRouteParams = {
  Game: { gameId: string };
  Review: { gameId: string };
  ReviewQueue: undefined;
};

export const gameRoutes = <></>;
