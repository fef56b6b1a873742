import { chooseLibraryPhotos, getButton, getField, getRadio, getTab, getText } from '../../browser/app-page';
import { closeSheet, waitForSheetClose } from '../../browser/bottom-sheet';
import { DEMO_LOGINS } from '../../demo/demo-league';
import { DEMO_POST_IDS } from '../../demo-board/demo-post';
import { drawGearPhoto } from '../../demo-board/draw-gear-photo';
import { scenario } from '../scenario';
import { findButton } from '../steps';

scenario('the global board as a player', async ({ device: { page, text, ...device } }) => {
  const ownCommentMenu = getButton(page, text.board.comment.menu.replace('{{name}}', '김도윤'));
  await device.openApp(DEMO_LOGINS.player);
  await device.captureLoadStates('board-global', () => getTab(page, text.common.tabs.boards).click());
  await device.captureTextSizes('board-global');
  await getTab(page, text.board.tabs.team).click();
  await device.captureScreen('board-team');
  await getTab(page, text.board.tabs.global).click();

  await device.captureLoadStates('post-comments', () => findButton(page, '금요일 밤 목동').click());
  await device.captureTextSizes('post');
  await device.captureOffline('post');
  await getButton(page, text.board.post.menu).click();
  await device.captureScreen('post-menu-reader');
  await getButton(page, text.board.actions.block).click();
  await device.captureSheet('post-block-sheet');
  await ownCommentMenu.click();
  await device.captureScreen('comment-menu');
  await getButton(page, text.common.edit).click();
  await device.captureSheet('comment-edit-sheet');
  await ownCommentMenu.click();
  await getButton(page, text.board.actions.delete).click();
  await device.captureSheet('comment-delete-sheet');
  await getButton(page, text.board.post.menu).click();
  await getButton(page, text.board.actions.report).click();
  await getRadio(page, text.board.report.reasons.spam).waitFor();
  await device.captureTextSizes('post-report-sheet');
});

scenario('the market as a buyer', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.newcomer);
  await getTab(page, text.common.tabs.boards).click();
  await getTab(page, text.board.tabs.team).click();
  await device.captureScreen('board-no-team');
  await device.captureLoadStates('board-market', () => getTab(page, text.board.tabs.market).click());
  await device.captureTextSizes('board-market');
  await device.captureOffline('board-market');
  await findButton(page, '숄더패드').click();
  await device.captureTextSizes('listing-buyer');
  await findButton(page, text.board.private.start).click();
  await device.captureScreen('private-thread-empty');
  await device.goBack();
  await device.goBack();

  await getButton(page, text.board.write).click();
  await device.captureScreen('listing-form-empty');
  await device.goBack();
  await getRadio(page, text.board.market.categories.stick).click();
  await page.getByRole('checkbox', { name: text.board.market.availableOnly }).click();
  await device.captureScreen('board-market-no-match');

  await device.openLink(`/posts/${DEMO_POST_IDS.teamNotice}`);
  await getText(page, text.board.post.unavailableTitle).waitFor();
  await device.captureScreen('post-unavailable');
});

scenario('a listing as its seller', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.player);
  await device.captureLoadStates('post', () => device.openLink(`/posts/${DEMO_POST_IDS.skates}`));
  await getText(page, text.board.private.title).waitFor();
  await device.captureScreen('listing-seller');
  await getButton(page, text.common.photos.open.replace('{{number}}', '1')).click();
  await device.captureScreen('post-photo-viewer');
  await getButton(page, text.common.close).click();
  await device.captureScrollEnd('listing-seller');
  await findButton(page, '도착하시면').click();
  await device.captureScreen('private-thread');
  await device.goBack();

  await getButton(page, text.board.post.menu).click();
  await device.captureScreen('post-menu-author');
  await getButton(page, text.board.actions.delete).click();
  await device.captureSheet('post-delete-sheet');
  await getButton(page, text.board.post.menu).click();
  await closeSheet(page, text.common.edit);
  await device.captureTextSizes('listing-form');
  await getField(page, text.board.form.title).fill('');
  await getField(page, text.board.form.price).fill('15,00');
  await getButton(page, text.common.save).click();
  await device.captureScreen('listing-form-errors');
});

scenario('a team notice as the head coach', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.headCoach, `/posts/${DEMO_POST_IDS.teamNotice}`);
  await getButton(page, text.board.post.menu).waitFor();
  await device.captureScreen('post-notice');
  await getButton(page, text.board.post.menu).click();
  await device.captureSheet('post-menu-staff');
  await device.goBack();

  await getTab(page, text.common.tabs.boards).click();
  await getTab(page, text.board.tabs.team).click();
  await getButton(page, text.board.write).click();
  await device.captureScreen('post-form-empty');
  await getField(page, text.board.form.title).fill('팀 헬멧 공동구매');
  await getField(page, text.board.form.body).fill('색은 파랑으로 맞춰요. 사이즈를 댓글로 남겨 주세요.');
  await getButton(page, text.common.photos.add).click();
  await device.captureScreen('photo-source-sheet');
  const photo = await drawGearPhoto({ gear: 'helmet', trim: '#2563D9', backdrop: 'rink' });
  await chooseLibraryPhotos(page, [photo], text);
  await waitForSheetClose(page);
  await page.getByRole('switch').click();
  await device.captureTextSizes('post-form');
});
