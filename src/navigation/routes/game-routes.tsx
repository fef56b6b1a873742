import { renderOperatorLayout } from '@/features/auth';
import { GameScreen } from '@/features/game-detail';
import { ReviewQueueScreen, ReviewScreen } from '@/features/review';

import { Stack } from '../stack';

export type GameRouteParams = {
  Game: { gameId: string };
  Review: { gameId: string };
  ReviewQueue: undefined;
};

export const gameRoutes = (
  <>
    <Stack.Screen name="Game" component={GameScreen} />
    <Stack.Group screenLayout={renderOperatorLayout}>
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
    </Stack.Group>
  </>
);
