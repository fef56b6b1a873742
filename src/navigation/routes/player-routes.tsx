import { PlayerScreen } from '@/features/player';
import { SearchScreen } from '@/features/search';

import { Stack } from '../stack';

export type PlayerRouteParams = {
  Player: { userId: string };
  Search: undefined;
};

export const playerRoutes = (
  <>
    <Stack.Screen name="Player" component={PlayerScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
  </>
);
