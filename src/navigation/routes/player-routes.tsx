export type PlayerRouteParams = {
  Player: { userId: string };
  Search: undefined;
};

export const playerRoutes = <></>;
