import type { ReactElement } from 'react';

import { PushProvider } from '@/features/alert';
import { DraftProvider } from '@/features/draft';

import { accountRoutes } from './routes/account-routes';
import { alertRoutes } from './routes/alert-routes';
import { boardRoutes } from './routes/board-routes';
import { gameRoutes } from './routes/game-routes';
import { leagueRoutes } from './routes/league-routes';
import { operatorRoutes } from './routes/operator-routes';
import { playerRoutes } from './routes/player-routes';
import { sheetRoutes } from './routes/sheet-routes';
import { teamRoutes } from './routes/team-routes';
import { Stack } from './stack';
import { TabNavigator } from './tab-navigator';

export function SignedInStack(): ReactElement {
  return (
    <DraftProvider>
      <PushProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {accountRoutes}
          {alertRoutes}
          {boardRoutes}
          {gameRoutes}
          {leagueRoutes}
          {operatorRoutes}
          {playerRoutes}
          {sheetRoutes}
          {teamRoutes}
        </Stack.Navigator>
      </PushProvider>
    </DraftProvider>
  );
}
