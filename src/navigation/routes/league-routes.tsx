import { renderOperatorLayout } from '@/features/auth';
import { SeasonScreen } from '@/features/league';
import { StartPlayoffsScreen } from '@/features/playoff';

import { Stack } from '../stack';

export type LeagueRouteParams = {
  Season: { seasonId: string; tab?: 'standings' | 'schedule' | 'leaders' };
  StartPlayoffs: { seasonId: string };
};

export const leagueRoutes = (
  <>
    <Stack.Screen name="Season" component={SeasonScreen} />
    <Stack.Screen name="StartPlayoffs" component={StartPlayoffsScreen} layout={renderOperatorLayout} />
  </>
);
