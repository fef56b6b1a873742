import type { Locator, Page } from '@playwright/test';

import { en } from '@/i18n/en';
import {
  chooseLibraryPhotos,
  drawPlainPhoto,
  getButton,
  getField,
  getRadio,
  type Translations,
} from '@dev/browser/app-page';
import { pressSheetButton, waitForSheetClose } from '@dev/browser/bottom-sheet';

/** Team and period stay as they were when they are left out. `digits` is the time as typed: "412" is 4:12. */
type EventInput = { teamName?: string; period?: string; digits: string };
/** `jerseys` lists the scorer, then the assists. */
export type GoalInput = EventInput & { jerseys: number[] };
export type PenaltyInput = EventInput & { jersey: number; infraction: string };

/** A player's tile on the event screen, or their row in the lineup. */
export function getJersey(page: Page, jersey: number): Locator {
  return page.getByRole('checkbox', { name: new RegExp(`^${jersey} `) });
}

/** Starts on the game screen. */
export async function openSheetEditor(page: Page, text: Translations = en): Promise<void> {
  await getButton(page, text.draft.start).click();
}

export async function addSheetPhotos(
  page: Page,
  photoCount: number,
  text: Translations = en,
  photo?: Buffer,
): Promise<void> {
  await getButton(page, text.common.photos.add).click();
  await chooseLibraryPhotos(page, Array(photoCount).fill(photo ?? (await drawPlainPhoto())), text);
  await waitForSheetClose(page);
}

/** Fills the open event screen without saving. */
export async function fillEvent(page: Page, { teamName, period, digits, jerseys }: GoalInput): Promise<void> {
  if (teamName) await getRadio(page, teamName).click();
  if (period) await getRadio(page, period).click();
  for (const jersey of jerseys) await getJersey(page, jersey).click();
  for (const digit of digits) await getButton(page, digit).click();
}

export async function enterGoals(page: Page, goals: GoalInput[], text: Translations = en): Promise<void> {
  await getButton(page, text.sheet.goal.add).click();
  for (const goal of goals) {
    await fillEvent(page, goal);
    await getButton(page, text.sheet.goal.saveAndNext).click();
  }
  await getButton(page, text.common.done).click();
}

export async function enterPenalty(
  page: Page,
  { jersey, infraction, ...event }: PenaltyInput,
): Promise<void> {
  await getButton(page, 'Add penalty').click();
  await fillEvent(page, { ...event, jerseys: [jersey] });
  await getButton(page, /^Choose infraction/).click();
  await getRadio(page, infraction).click();
  await getButton(page, 'Done').click();
}

/** Adds a line for the team's goalie, with the goals against that the editor suggests. */
export async function enterGoalieLine(page: Page, teamName: string, shotsAgainst: number): Promise<void> {
  await getButton(page, `Add goalie for ${teamName}`).click();
  await getField(page, 'Shots against').fill(String(shotsAgainst));
  await getButton(page, 'Save').click();
}

/** Queues the sheet and returns to the screen that opened the editor. */
export async function submitSheet(page: Page, text: Translations = en): Promise<void> {
  await getButton(page, text.sheet.checkAndSubmit).click();
  await getButton(page, text.sheet.summary.submit.confirm).click();
}

/** An operator's last step in the editor. A final game needs `correctionReason`. */
export async function publishSheet(page: Page, correctionReason?: string): Promise<void> {
  await getButton(page, 'Check and publish').click();
  if (correctionReason) await getField(page, 'Reason for the correction').fill(correctionReason);
  await pressSheetButton(page, correctionReason ? 'Publish correction' : 'Publish');
}
