import { renderOperatorLayout } from '@/features/auth';
import { EditPostScreen, NewPostScreen, PostScreen, PrivateThreadScreen } from '@/features/board';
import { BlockedUsersScreen, ReportQueueScreen } from '@/features/moderation';
import type { BoardScope } from '@domain/board/types';

import { Stack } from '../stack';

export type BoardRouteParams = {
  Post: { postId: string };
  NewPost: BoardScope;
  EditPost: { postId: string };
  PrivateThread: { postId: string; sellerId: string; buyerId: string };
  BlockedUsers: undefined;
  ReportQueue: undefined;
};

export const boardRoutes = (
  <>
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen name="NewPost" component={NewPostScreen} />
    <Stack.Screen name="EditPost" component={EditPostScreen} />
    <Stack.Screen name="PrivateThread" component={PrivateThreadScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Group screenLayout={renderOperatorLayout}>
      <Stack.Screen name="ReportQueue" component={ReportQueueScreen} />
    </Stack.Group>
  </>
);
