import { renderOperatorLayout } from '@/features/auth';
import {
  EditSeasonScreen,
  NewSeasonScreen,
  OperatorConsoleScreen,
  SeasonAdminScreen,
} from '@/features/operator';
import {
  EditGameScreen,
  GenerateScheduleScreen,
  NewGameScreen,
  PasteScheduleScreen,
  type SchedulePreviewParams,
  SchedulePreviewScreen,
} from '@/features/schedule';

import { Stack } from '../stack';

export type OperatorRouteParams = {
  OperatorConsole: undefined;
  NewSeason: { leagueId: string; leagueName: string };
  EditSeason: { seasonId: string };
  SeasonAdmin: { seasonId: string };
  NewGame: { seasonId: string };
  EditGame: { gameId: string };
  GenerateSchedule: { seasonId: string };
  PasteSchedule: { seasonId: string };
  SchedulePreview: SchedulePreviewParams;
};

export const operatorRoutes = (
  <Stack.Group screenLayout={renderOperatorLayout}>
    <Stack.Screen name="OperatorConsole" component={OperatorConsoleScreen} />
    <Stack.Screen name="NewSeason" component={NewSeasonScreen} />
    <Stack.Screen name="EditSeason" component={EditSeasonScreen} />
    <Stack.Screen name="SeasonAdmin" component={SeasonAdminScreen} />
    <Stack.Screen name="NewGame" component={NewGameScreen} />
    <Stack.Screen name="EditGame" component={EditGameScreen} />
    <Stack.Screen name="GenerateSchedule" component={GenerateScheduleScreen} />
    <Stack.Screen name="PasteSchedule" component={PasteScheduleScreen} />
    <Stack.Screen name="SchedulePreview" component={SchedulePreviewScreen} />
  </Stack.Group>
);
