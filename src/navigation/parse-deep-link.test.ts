import * as fc from 'fast-check';

import { parseDeepLink } from './parse-deep-link';

const AUTH_ORIGIN = 'https://bingpan.firebaseapp.com';
const ACTION_QUERY = 'apiKey=key&mode=resetPassword&oobCode=Ab-9_z&lang=ko';
const ACTION_LINK = `${AUTH_ORIGIN}/__/auth/action?${ACTION_QUERY}&continueUrl=${AUTH_ORIGIN}`;
const NESTED_LINK = `${AUTH_ORIGIN}/__/auth/links?link=${encodeURIComponent(ACTION_LINK)}`;

it.each([
  ['a nested production link', NESTED_LINK],
  [
    'a production link whose nested query alone is encoded',
    `${AUTH_ORIGIN}/__/auth/links?link=${AUTH_ORIGIN}/__/auth/action?${encodeURIComponent(ACTION_QUERY)}`,
  ],
  ['a plain action link', ACTION_LINK],
  ['the emulator’s link', `http://127.0.0.1:9099/emulator/action?${ACTION_QUERY}`],
  ['the emulator’s link under the app’s scheme', `bingpan://emulator/action?${ACTION_QUERY}`],
])('opens the Reset screen for %s', (_description, url) => {
  expect(parseDeepLink(url)).toEqual({ name: 'ResetPassword', params: { actionCode: 'Ab-9_z' } });
});

it.each([
  ['bingpan://games/game-1', { name: 'Game', params: { gameId: 'game-1' } }],
  ['bingpan://invite/team-1/?source=qr', { name: 'Team', params: { teamId: 'team-1', isInvitation: true } }],
  ['bingpan://players/user-1', { name: 'Player', params: { userId: 'user-1' } }],
  ['bingpan://posts/post-1#comments', { name: 'Post', params: { postId: 'post-1' } }],
  ['bingpan://seasons/season-1', { name: 'Season', params: { seasonId: 'season-1' } }],
  ['bingpan://teams/team-1?note=100%', { name: 'Team', params: { teamId: 'team-1' } }],
])('opens %s', (url, expectedRoute) => {
  expect(parseDeepLink(url)).toEqual(expectedRoute);
});

it.each([
  ['another kind of action', ACTION_LINK.replace('resetPassword', 'verifyEmail')],
  ['a missing action code', ACTION_LINK.replace('oobCode', 'other')],
  ['malformed percent-encoding', `${NESTED_LINK}%E0%A4%A`],
  ['an oversized link', `${NESTED_LINK}&padding=${'a'.repeat(1_000_000)}`],
  ['an unknown kind', 'bingpan://constructor/abc'],
  ['an invalid id', 'bingpan://games/..'],
  ['an empty link', ''],
])('ignores %s', (_description, url) => {
  expect(parseDeepLink(url)).toBeNull();
});

it('never throws for a corrupted or oversized link', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('%', '%25', '%ED%A0%80', '\ud800', '?', '&', '=', '#', '/', '?link=', '&__proto__='),
  );
  const corruptedLink = fc
    .tuple(
      fc.constantFrom(NESTED_LINK, ACTION_LINK, 'bingpan://games/game-1'),
      fc.nat(NESTED_LINK.length),
      fc.array(fragment),
      fc.nat(500),
    )
    .map(
      ([link, index, fragments, repeatCount]) =>
        link.slice(0, index) + fragments.join('').repeat(repeatCount) + link.slice(index),
    );

  fc.assert(
    fc.property(corruptedLink, (url) => {
      expect(() => parseDeepLink(url)).not.toThrow();
    }),
    { seed: 20270109, numRuns: 1000 },
  );
});
