import { buildAlert, NEW_GAME_CONTENT } from '@tests/support/alert-builders';

import { buildPushMessage, pushPayloadSchema } from './push-message';

it('builds a payload that the app can parse', () => {
  const alert = buildAlert(NEW_GAME_CONTENT, { id: 'request_user', userId: 'user', targetId: 'game-1' });

  const { payload } = buildPushMessage(alert, 'en');

  expect(pushPayloadSchema.parse(payload)).toEqual({
    alertId: 'request_user',
    userId: 'user',
    targetKind: 'game',
    targetId: 'game-1',
  });
});

it('targets the schedule when an alert announces several games', () => {
  const alert = buildAlert({ type: 'new_game', details: { ...NEW_GAME_CONTENT.details, gameCount: 2 } });

  expect(buildPushMessage(alert, 'en').payload.targetKind).toBe('schedule');
});
