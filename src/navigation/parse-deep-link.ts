import { parseResetLink } from '@/features/auth';
import { idSchema } from '@domain/schemas';

import type { RootStackParams } from './stack';

export type LinkedRoute = {
  [Name in keyof RootStackParams]: { name: Name; params: RootStackParams[Name] };
}[keyof RootStackParams];

const MAX_LINK_LENGTH = 4096;

const ROUTE_BUILDERS = new Map<string, (id: string) => LinkedRoute>([
  ['games', (gameId) => ({ name: 'Game', params: { gameId } })],
  ['invite', (teamId) => ({ name: 'Team', params: { teamId, isInvitation: true } })],
  ['players', (userId) => ({ name: 'Player', params: { userId } })],
  ['posts', (postId) => ({ name: 'Post', params: { postId } })],
  ['seasons', (seasonId) => ({ name: 'Season', params: { seasonId } })],
  ['teams', (teamId) => ({ name: 'Team', params: { teamId } })],
]);

/**
 * Returns the route of a password reset link or of a link that ends in `/{kind}/{id}`, such as
 * `bingpan://games/abc`, and otherwise null.
 */
export function parseDeepLink(url: string): LinkedRoute | null {
  if (url.length > MAX_LINK_LENGTH) return null;
  const actionCode = parseResetLink(url);
  if (actionCode) return { name: 'ResetPassword', params: { actionCode } };

  const [path = ''] = url.split(/[?#]/);
  const [kind = '', rawId] = path.split('/').filter(Boolean).slice(-2);
  const id = idSchema.safeParse(rawId).data;
  const buildRoute = ROUTE_BUILDERS.get(kind);
  return id && buildRoute ? buildRoute(id) : null;
}
