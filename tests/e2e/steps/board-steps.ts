import type { Locator, Page } from '@playwright/test';

import { getButton, getField, getTab } from '@dev/browser/app-page';

import { expect } from '../app-test';

export async function openBoard(page: Page, boardName: 'Global' | 'My team' | 'Market'): Promise<void> {
  await getTab(page, 'Boards').click();
  await getTab(page, boardName).click();
}

export async function startPost(page: Page, title: string, body: string): Promise<void> {
  await getButton(page, 'Write').click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Body').fill(body);
}

export async function sendComment(page: Page, body: string, fieldLabel = 'Write a comment'): Promise<void> {
  await getField(page, fieldLabel).fill(body);
  await getButton(page, 'Send').click();
  await expect(getField(page, fieldLabel)).toHaveValue('');
}

export async function choosePostAction(page: Page, actionLabel: string): Promise<void> {
  await getButton(page, 'Post options').click();
  await getButton(page, actionLabel).click();
}

export function getPostRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `${title}, ` });
}

export function getLikeButton(page: Page): Locator {
  return page.getByRole('checkbox', { name: /^Like, / });
}
