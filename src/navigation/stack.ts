import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AccountRouteParams } from './routes/account-routes';
import type { AlertRouteParams } from './routes/alert-routes';
import type { BoardRouteParams } from './routes/board-routes';
import type { GameRouteParams } from './routes/game-routes';
import type { LeagueRouteParams } from './routes/league-routes';
import type { OperatorRouteParams } from './routes/operator-routes';
import type { PlayerRouteParams } from './routes/player-routes';
import type { SheetRouteParams } from './routes/sheet-routes';
import type { TeamRouteParams } from './routes/team-routes';
import type { TabParams } from './tab-navigator';

export type RootStackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountRouteParams &
  AlertRouteParams &
  BoardRouteParams &
  GameRouteParams &
  LeagueRouteParams &
  OperatorRouteParams &
  PlayerRouteParams &
  SheetRouteParams &
  TeamRouteParams;

declare global {
  namespace ReactNavigation {
    // Types useNavigation() in features, which do not import from navigation.
    interface RootParamList extends RootStackParams {}
  }
}

export const Stack = createNativeStackNavigator<RootStackParams>();
