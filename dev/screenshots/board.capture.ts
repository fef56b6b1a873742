import { collections } from '@functions/lib/collections';
import type { Page } from '@playwright/test';
import { insertComment, insertPost } from '@tests/support/board-fixtures';
import { insertMembership, insertTeam } from '@tests/support/fixtures';
import { Timestamp } from 'firebase-admin/firestore';

import { scenario } from './scenario';
import { chooseLibraryPhotos, getButton, getField, getRadio, getTab, getText } from '../browser/app-page';
import { DEMO_LOGINS } from '../demo/demo-league';
import { DEMO_POST_IDS } from '../demo-board/demo-post';
import { drawGearPhoto } from '../demo-board/draw-gear-photo';
import { createAccount } from '../emulator/accounts';

const LONG_NAME = '크리스토퍼 알렉산더 몽고메리 남궁현우 주니어';
const LONG_TITLE =
  '다음 주 토요일 새벽 고양 어울림누리 빙상장 합동 훈련과 훈련 뒤 아침 식사 장소, 주차 등록 방법 안내';

function openRow(page: Page, title: string): Promise<void> {
  return page.getByRole('button', { name: title }).first().click();
}

scenario('boards as a player', async ({ device }) => {
  const { page, text, captureScreen, captureSheet } = device;
  await device.openApp(DEMO_LOGINS.player);
  await getTab(page, text.common.tabs.boards).click();
  await captureScreen('board-global');

  await openRow(page, '금요일 밤 목동');
  await captureScreen('post');
  await device.captureOffline('post');
  await getButton(page, text.board.post.menu).click();
  await captureScreen('post-menu-reader');
  await getButton(page, text.board.actions.report).click();
  await getRadio(page, text.board.report.reasons.spam).click();
  await captureSheet('post-report-sheet');
  await getButton(page, text.board.post.menu).click();
  await getButton(page, text.board.actions.block).click();
  await captureScreen('post-block-sheet');
  await getButton(page, text.common.cancel).click();
  await getButton(page, text.board.comment.menu.replace('{{name}}', '김도윤')).click();
  await captureScreen('comment-menu');
  await getButton(page, text.common.edit).click();
  await captureSheet('comment-edit-sheet');
  await getButton(page, text.common.back).click();

  await getTab(page, text.board.tabs.team).click();
  await captureScreen('board-team');
  await getTab(page, text.board.tabs.market).click();
  await captureScreen('board-market');
  await device.captureOffline('board-market');
  await openRow(page, '숄더패드');
  await captureScreen('listing-buyer');
  await openRow(page, text.board.private.start);
  await captureScreen('private-thread-empty');
  await getButton(page, text.common.back).click();
  await getButton(page, text.common.back).click();

  await getRadio(page, text.board.market.categories.stick).click();
  await page.getByRole('checkbox', { name: text.board.market.availableOnly }).click();
  await captureScreen('board-market-no-match');
  await device.captureLoadStates('board-market', () =>
    getRadio(page, text.board.market.categories.skates).click(),
  );
});

scenario('a listing as its seller', async ({ device }) => {
  const { page, text, captureScreen } = device;
  await device.openApp(DEMO_LOGINS.player, `/posts/${DEMO_POST_IDS.skates}`);
  await getText(page, text.board.private.title).waitFor();
  await captureScreen('listing-seller');
  await getButton(page, text.common.photos.open.replace('{{number}}', '1')).click();
  await captureScreen('post-photo-viewer');
  await getButton(page, text.common.close).click();
  await device.captureScrollEnd('listing-seller');
  await openRow(page, '도착하시면');
  await captureScreen('private-thread');
  await getButton(page, text.common.back).click();

  await getButton(page, text.board.post.menu).click();
  await getButton(page, text.board.actions.delete).click();
  await captureScreen('post-delete-sheet');
  await getButton(page, text.common.cancel).click();
  await getButton(page, text.board.post.menu).click();
  await getButton(page, text.common.edit).click();
  await captureScreen('listing-form');
  await getField(page, text.board.form.title).fill('');
  await getField(page, text.board.form.price).fill('15,00');
  await getButton(page, text.common.save).click();
  await captureScreen('listing-form-errors');
});

scenario('a team notice as the head coach', async ({ device }) => {
  const { page, text, captureScreen, captureSheet } = device;
  await device.openApp(DEMO_LOGINS.headCoach, `/posts/${DEMO_POST_IDS.teamNotice}`);
  await getButton(page, text.board.post.menu).waitFor();
  await captureScreen('post-notice');
  await getButton(page, text.board.post.menu).click();
  await captureSheet('post-menu-staff');
  await getButton(page, text.common.back).click();

  await getTab(page, text.common.tabs.boards).click();
  await getTab(page, text.board.tabs.team).click();
  await getButton(page, text.board.write).click();
  await captureScreen('post-form-empty');
  await getField(page, text.board.form.title).fill('팀 헬멧 공동구매');
  await getField(page, text.board.form.body).fill('색은 파랑으로 맞춰요. 사이즈를 댓글로 남겨 주세요.');
  await getButton(page, text.common.photos.add).click();
  await captureScreen('photo-source-sheet');
  await chooseLibraryPhotos(
    page,
    [await drawGearPhoto({ gear: 'helmet', trim: '#2563D9', backdrop: 'rink' })],
    text,
  );
  await page.getByRole('switch').click();
  await captureScreen('post-form');
});

scenario('boards with long names, as a suspended member of two teams', async ({ device }) => {
  const { page, text, captureScreen } = device;
  const account = await createAccount({ displayName: LONG_NAME });
  const team = await insertTeam({ name: '고양 어울림누리 미드나잇 폴라베어스 하키 클럽' });
  const emptyTeam = await insertTeam({ name: '새벽 하키' });
  await insertMembership(team, account, { role: 'manager' });
  await insertMembership(emptyTeam, account);
  const postFields = {
    board: 'team',
    teamId: team.id,
    title: LONG_TITLE,
    body: `${LONG_TITLE}입니다.`,
  } as const;
  await insertComment(await insertPost(account, { ...postFields, isNotice: true }), account, {
    body: LONG_TITLE,
  });
  await insertPost(account, postFields);
  await collections.users.doc(account.userId).update({ suspendedAt: Timestamp.now() });

  await device.openApp(account);
  await getTab(page, text.common.tabs.boards).click();
  await getTab(page, text.board.tabs.team).click();
  await getRadio(page, emptyTeam.name).click();
  await captureScreen('board-team-empty');
  await getButton(page, text.board.write).click();
  await captureScreen('post-form-suspended');
  await getButton(page, text.common.back).click();
  await getRadio(page, team.name).click();
  await captureScreen('board-team-long-names');
  await openRow(page, LONG_TITLE);
  await captureScreen('post-long-names-suspended');
});

scenario('boards as a user without a team', async ({ device }) => {
  const { page, text, captureScreen } = device;
  await device.openApp(DEMO_LOGINS.newcomer, `/posts/${DEMO_POST_IDS.teamNotice}`);
  await getText(page, text.board.post.unavailableTitle).waitFor();
  await captureScreen('post-unavailable');
  await getButton(page, text.common.goBack).click();
  await getTab(page, text.common.tabs.boards).click();
  await getTab(page, text.board.tabs.team).click();
  await captureScreen('board-no-team');
  await getTab(page, text.board.tabs.global).click();
  await getText(page, /^금요일 밤 목동/).waitFor();
  await device.captureLoadStates('post-comments', () => openRow(page, '금요일 밤 목동'));
});
