import { NEW_GAME_CONTENT } from '@tests/support/alert-builders';

import { buildAlertText } from './alert-text';
import type { AlertContent } from './types';

const { details: GAME } = NEW_GAME_CONTENT;
const GAME_TEXT = 'Ice Owls vs Blizzard\nSun, Mar 7, 06:00';
const SCORE = { ...GAME, homeScore: 3, awayScore: 2 };
const teamName = 'Ice Owls';

const CASES: [title: string, body: string, content: AlertContent][] = [
  ['New game', GAME_TEXT, NEW_GAME_CONTENT],
  ['12 new games', `First game: ${GAME_TEXT}`, { type: 'new_game', details: { ...GAME, gameCount: 12 } }],
  [
    'Game changed',
    `${GAME_TEXT} · Anyang`,
    { type: 'game_changed', details: { ...GAME, rink: 'Anyang', isCancelled: false } },
  ],
  [
    'Game cancelled',
    GAME_TEXT,
    { type: 'game_changed', details: { ...GAME, rink: 'Anyang', isCancelled: true } },
  ],
  [
    'Final score',
    'Ice Owls 3 : 2 Blizzard',
    { type: 'game_result', details: { ...SCORE, isCorrection: false } },
  ],
  [
    'Result corrected',
    'Ice Owls 3 : 2 Blizzard',
    { type: 'game_result', details: { ...SCORE, isCorrection: true } },
  ],
  [
    'Sheet returned',
    'Ice Owls vs Blizzard · Blurred',
    { type: 'sheet_returned', details: { ...GAME, note: 'Blurred' } },
  ],
  ['Sheet to review', 'Ice Owls vs Blizzard', { type: 'sheet_submitted', details: GAME }],
  ['Join request', 'Kim asked to join Ice Owls.', { type: 'join_request', details: { teamName } }],
  [
    'Join request approved',
    'You are now on the roster of Ice Owls.',
    { type: 'join_decision', details: { teamName, isApproved: true } },
  ],
  [
    'Join request rejected',
    'Ice Owls did not accept your request.',
    { type: 'join_decision', details: { teamName, isApproved: false } },
  ],
  [
    'Role changed',
    'You are now the head coach of Ice Owls.',
    { type: 'role_change', details: { teamName, role: 'head_coach' } },
  ],
  ['New comment', 'Kim commented on “Skates”.', { type: 'new_comment', details: { postTitle: 'Skates' } }],
  [
    'Inquiry answered',
    'A league operator replied to your inquiry.',
    { type: 'inquiry_reply', details: null },
  ],
];

it.each(CASES)('builds the English text of "%s"', (title, body, content) => {
  expect(buildAlertText({ ...content, actorName: 'Kim' }, 'en')).toEqual({ title, body });
});

it('has a distinct Korean title for each case', () => {
  const titles = CASES.map(([, , content]) => buildAlertText({ ...content, actorName: 'Kim' }, 'ko').title);

  expect(new Set(titles.filter((title) => title.endsWith('요'))).size).toBe(CASES.length);
});

it('shows the start time in Seoul', () => {
  const { body } = buildAlertText({ ...NEW_GAME_CONTENT, actorName: null }, 'ko');

  expect(body).toBe('Ice Owls vs Blizzard\n3월 7일 (일) 06:00');
});

it.each([
  ['captain', '주장으로'],
  ['coach', '코치로'],
] as const)('picks the Korean particle after the role %s', (role, expectedPhrase) => {
  const { body } = buildAlertText(
    { type: 'role_change', details: { teamName, role }, actorName: null },
    'ko',
  );

  expect(body).toBe(`이제 Ice Owls에서 ${expectedPhrase} 활동해요.`);
});

it.each([
  ['이준서', '이준서님이'],
  ['Kim', 'Kim님이'],
  [null, '탈퇴한 사용자가'],
])('picks the Korean particle after the actor %s', (actorName, expectedSubject) => {
  const { body } = buildAlertText({ type: 'join_request', details: { teamName }, actorName }, 'ko');

  expect(body).toBe(`${expectedSubject} Ice Owls에 가입을 신청했어요.`);
});
