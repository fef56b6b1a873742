import { randomUUID } from 'node:crypto';

import { cancelGameCallable } from '@domain/schedule/callables';
import { addPointAdjustmentCallable } from '@domain/season/callables';
import {
  publishOperatorSheetCallable,
  recordForfeitCallable,
  returnGameSheetCallable,
} from '@domain/sheet/callables';

import { DEMO_IDS } from './demo-league';
import { type GameScript, prepareSubmission } from './play-game';
import type { DemoLeague } from './seed-teams';
import { submitAndPublishSheet, submitSheet } from '../season-file/submit-sheet';

export async function submitForReview(league: DemoLeague, script: GameScript): Promise<void> {
  const { headCoach, submission } = await prepareSubmission(league, script);
  await submitSheet(headCoach, submission);
}

export async function submitPhotosOnly(league: DemoLeague, script: GameScript): Promise<void> {
  const { headCoach, submission } = await prepareSubmission(league, script);
  const content = { ...submission.content, goals: [], penalties: [], goalieLines: [] };
  await submitSheet(headCoach, { ...submission, content });
}

export async function returnIncompleteSheet(league: DemoLeague, script: GameScript): Promise<void> {
  const { headCoach, submission } = await prepareSubmission(league, script);
  const content = { ...submission.content, penalties: [] };
  await league.operator.call(returnGameSheetCallable, {
    gameId: script.id,
    sheetId: await submitSheet(headCoach, { ...submission, content }),
    note: '사진에 있는 페널티가 입력되지 않았어요. 페널티를 추가해서 다시 제출해 주세요.',
  });
}

export async function publishAndCorrectGame(league: DemoLeague, script: GameScript): Promise<void> {
  const { headCoach, submission } = await prepareSubmission(league, script);
  const goals = submission.content.goals.map((goal, index) =>
    index === 0 ? { ...goal, scorerId: null } : goal,
  );
  const firstSubmission = { ...submission, content: { ...submission.content, goals } };
  await league.operator.call(publishOperatorSheetCallable, {
    ...submission,
    sheetId: randomUUID(),
    baseSheetId: await submitAndPublishSheet(headCoach, league.operator, firstSubmission),
    reason: '심판 확인을 거쳐 첫 골의 득점 선수를 바로잡았어요.',
  });
}

export async function recordBearsForfeit({ operator }: DemoLeague, script: GameScript): Promise<void> {
  const teamId = DEMO_IDS.teams.bears;
  await operator.call(recordForfeitCallable, {
    gameId: script.id,
    forfeitedTeamIds: [teamId],
    reason: '경기 시작까지 최소 출전 인원이 모이지 않았어요.',
  });
  await operator.call(addPointAdjustmentCallable, {
    seasonId: DEMO_IDS.seasons.current,
    adjustment: {
      id: 'forfeit-deduction',
      teamId,
      points: -1,
      reason: '사전 통보 없는 몰수패 (리그 규정 제12조)',
    },
  });
}

export async function cancelGame({ operator }: DemoLeague, script: GameScript): Promise<void> {
  await operator.call(cancelGameCallable, { gameId: script.id });
}
