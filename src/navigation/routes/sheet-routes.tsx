export type SheetRouteParams = {
  SheetEditor: { gameId: string };
};

export const sheetRoutes = <></>;
