import { applyDraftEdit, enqueueDraft } from '@/features/draft/draft-changes';
import { AppError } from '@/lib/errors';
import { type Client, signInClient } from '@dev/emulator/client';
import type { Game } from '@domain/game/types';
import { publishGameCallable } from '@domain/sheet/callables';
import type { SheetContent } from '@domain/sheet/types';
import { collections } from '@functions/lib/collections';
import { buildDraft, buildDraftContent } from '@tests/support/draft-builders';
import {
  buildContent,
  insertParticipants,
  insertStartedGame,
  type Participants,
  readGame,
  readHistoryActions,
} from '@tests/support/result-fixtures';

import { createDevice, type Device, restartDevice, sendStoredDraft } from './draft-device';

// The app's error and network modules import these native modules, which do not load in Node.
jest.mock('react-native', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const TIMEOUT_ERROR = new AppError('Injected timeout.', { reason: 'timeout' });

let participants: Participants;
let awayCoach: Client;

beforeAll(async () => {
  participants = await insertParticipants();
  awayCoach = await signInClient(participants.away.headCoach);
});

function queueDraft(client: Client, game: Game, content: SheetContent): Promise<Device> {
  return createDevice(
    client,
    buildDraft({ gameId: game.id, status: 'queued', content: buildDraftContent(content) }),
  );
}

/** The request reaches the server, and the caller sees a timeout. */
function dropReply<Parameters extends unknown[]>(
  sendRequest: (...parameters: Parameters) => Promise<unknown>,
) {
  return async (...parameters: Parameters): Promise<never> => {
    await sendRequest(...parameters);
    throw TIMEOUT_ERROR;
  };
}

function failSecondPhoto({ mediaStore }: Device): Partial<Device> {
  const put = jest.fn().mockImplementationOnce(mediaStore.put).mockRejectedValue(TIMEOUT_ERROR);
  return { mediaStore: { ...mediaStore, put } };
}

async function publishAcceptedSheet(gameId: string): Promise<Game> {
  await participants.operator.call(publishGameCallable, {
    gameId,
    sheetId: (await readGame(gameId)).sheetId!,
  });
  return readGame(gameId);
}

it.each<[string, (device: Device) => Partial<Device>, number]>([
  ['the second photo', failSecondPhoto, 1],
  ['the batch request', () => ({ writeSheet: () => Promise.reject(TIMEOUT_ERROR) }), 0],
  ['the batch reply', (device) => ({ writeSheet: dropReply(device.writeSheet) }), 0],
  ['the callable request', () => ({ submitSheet: () => Promise.reject(TIMEOUT_ERROR) }), 0],
  ['the callable reply', (device) => ({ submitSheet: dropReply(device.submitSheet) }), 0],
])('stores one sheet after losing %s and restarting', async (_step, injectFault, expectedUploadCount) => {
  const game = await insertStartedGame(participants);
  const device = await queueDraft(participants.homeCoach, game, buildContent(participants, 2, 1));
  const interruptedResult = await sendStoredDraft({ ...device, ...injectFault(device) });
  const restartedDevice = await restartDevice(device);
  const put = jest.spyOn(restartedDevice.mediaStore, 'put');

  const result = await sendStoredDraft(restartedDevice);

  expect([interruptedResult, result]).toEqual([
    { status: 'failed', error: TIMEOUT_ERROR },
    { status: 'sent' },
  ]);
  expect(put).toHaveBeenCalledTimes(expectedUploadCount);
  expect(await device.storage.getAllKeys()).toEqual([]);
  const sheets = await collections.sheets(game.id).get();
  expect(sheets.docs.map((sheet) => sheet.data().photoKeys.length)).toEqual([2]);
  expect((await collections.events(game.id).get()).size).toBe(3);
  expect(await readHistoryActions(game.id)).toEqual(['submitted']);
  expect(await publishAcceptedSheet(game.id)).toMatchObject({ homeScore: 2, awayScore: 1 });
});

it('accepts one of two simultaneous sheets and keeps the other draft', async () => {
  const game = await insertStartedGame(participants);
  const homeDevice = await queueDraft(participants.homeCoach, game, buildContent(participants, 2, 1));
  const awayDevice = await queueDraft(awayCoach, game, buildContent(participants, 2, 3));

  const results = await Promise.all([sendStoredDraft(homeDevice), sendStoredDraft(awayDevice)]);

  const { refusedDevice, teamName, awayScore } =
    results[0].status === 'sent'
      ? { refusedDevice: awayDevice, teamName: 'Ice Owls', awayScore: 1 }
      : { refusedDevice: homeDevice, teamName: 'Blizzard', awayScore: 3 };
  expect(results.map((result) => result.status).sort()).toEqual(['refused', 'sent']);
  expect((await restartDevice(refusedDevice)).store.getDraft(refusedDevice.draftId)).toMatchObject({
    status: 'refused',
    failure: { reason: 'sheet_already_submitted', values: { teamName } },
  });
  expect(await publishAcceptedSheet(game.id)).toMatchObject({ homeScore: 2, awayScore });
});

it('stores the edits of a refused draft that is sent again', async () => {
  const game = await insertStartedGame(participants);
  const content = buildContent(participants, 2, 1);
  const stranger = { teamId: game.homeTeamId, playerId: 'stranger', jersey: 99, position: null };
  const device = await queueDraft(participants.homeCoach, game, {
    ...content,
    lineup: [...content.lineup, stranger],
  });
  await sendStoredDraft(device);
  expect(device.store.getDraft(device.draftId)?.failure?.reason).toBe('lineup_player_ineligible');
  const edit = { content: buildDraftContent(buildContent(participants, 4, 1)) };

  await device.store.updateDraft(device.draftId, (draft) => enqueueDraft(applyDraftEdit(draft, edit)));
  await sendStoredDraft(device);

  expect(await publishAcceptedSheet(game.id)).toMatchObject({ homeScore: 4, awayScore: 1 });
});

it('keeps the draft of a cancelled game with that reason', async () => {
  const game = await insertStartedGame(participants, { status: 'cancelled' });
  const device = await queueDraft(participants.homeCoach, game, buildContent(participants));
  const { content } = device.store.getDraft(device.draftId)!;

  await sendStoredDraft(device);

  expect(device.store.getDraft(device.draftId)).toMatchObject({
    status: 'refused',
    failure: { reason: 'game_cancelled' },
    content,
  });
});
