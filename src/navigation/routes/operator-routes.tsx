export type OperatorRouteParams = {
  OperatorConsole: undefined;
  SeasonAdmin: { seasonId: string };
  EditGame: { gameId: string };
};

export const operatorRoutes = <></>;
