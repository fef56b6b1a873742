import type { ReactElement } from 'react';

import { PostList } from './post-list';

export function TeamBoard({ teamId }: { teamId: string }): ReactElement {
  return <PostList board="team" teamId={teamId} />;
}
