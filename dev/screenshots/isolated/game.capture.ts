import { publishGameCallable } from '@domain/sheet/callables';
import { buildGoal, buildGoalieLine, buildPenalty, buildSheetContent } from '@domain/sheet/test-builders';
import { insertMembership } from '@tests/support/fixtures';

import { insertGameFixture, LONG_GAME_NAMES } from './game-fixtures';
import { isolatedScenario } from './isolated-scenario';
import { LONG_NAMES } from './long-names';
import { getTab } from '../../browser/app-page';
import { openOperatorConsole } from '../../browser/navigation';
import { drawSheetPhoto } from '../../demo/draw-sheet-photo';
import { createAccount } from '../../emulator/accounts';
import { closeClients, createClient, signInClient } from '../../emulator/client';
import { uploadPhoto } from '../../emulator/upload-photo';
import { submitSheet } from '../../season-file/submit-sheet';
import { findButton, findRow } from '../steps';

async function submitLongNamedSheet(): Promise<{ gameId: string; sheetId: string }> {
  const { game, homeTeam, headCoach } = await insertGameFixture(LONG_GAME_NAMES);
  const goalie = await createAccount({ displayName: LONG_NAMES.koreanPlayer, jersey: 31, position: 'G' });
  await insertMembership(homeTeam, goalie);
  const teamId = homeTeam.id;
  const content = buildSheetContent({
    lineup: [headCoach, goalie].map(({ userId, profile: { jersey, position } }) => ({
      teamId,
      playerId: userId,
      jersey,
      position,
    })),
    goals: [buildGoal({ teamId, scorerId: headCoach.userId, assist1Id: goalie.userId })],
    penalties: [buildPenalty({ teamId, playerId: goalie.userId })],
    goalieLines: [buildGoalieLine({ teamId, playerId: goalie.userId })],
  });
  const client = await signInClient(headCoach);
  const photoKeys = [await uploadPhoto(client, await drawSheetPhoto(game, content, homeTeam))];
  return { gameId: game.id, sheetId: await submitSheet(client, { gameId: game.id, content, photoKeys }) };
}

isolatedScenario.afterEach(closeClients);

isolatedScenario('a review and a result with long names', async ({ device: { page, text, ...device } }) => {
  const revision = await submitLongNamedSheet();
  const operator = await createClient({ displayName: '이서연', isOperator: true });
  await device.openApp(operator);
  await openOperatorConsole(page, text);
  await device.captureScreen('operator-console-long-names');
  await findRow(page, text.operator.queues.sheets).click();
  await device.captureScreen('review-queue-long-names');
  await findButton(page, LONG_NAMES.englishTeam.name).click();
  await device.captureScreen('review-long-names');

  await operator.call(publishGameCallable, revision);
  await findButton(page, text.review.alreadyPublished).waitFor();
  await device.captureScreen('review-already-published');
  await findButton(page, text.review.alreadyPublished).click();
  await device.captureScreen('game-final-long-names');
  await getTab(page, text.gameDetail.tabs.boxScore).click();
  await device.captureScreen('game-box-score-long-names');
});
