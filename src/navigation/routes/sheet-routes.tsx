export type SheetRouteParams = {
  SheetEditor: { gameId: string; isOperatorEdit?: boolean };
};

export const sheetRoutes = <></>;
