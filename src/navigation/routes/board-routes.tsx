export type BoardRouteParams = {
  Post: { postId: string };
  BlockedUsers: undefined;
  ReportQueue: undefined;
};

export const boardRoutes = <></>;
