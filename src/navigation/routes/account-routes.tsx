export type AccountRouteParams = {
  Login: undefined;
  Settings: undefined;
  EditProfile: undefined;
  Operators: undefined;
};

export const accountRoutes = <></>;
