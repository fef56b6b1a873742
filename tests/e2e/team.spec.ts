import { readFile } from 'node:fs/promises';

import {
  chooseLibraryPhotos,
  drawPlainPhoto,
  getButton,
  getField,
  getTab,
  getText,
} from '@dev/browser/app-page';
import { pressSheetButton, waitForSheetClose } from '@dev/browser/bottom-sheet';
import { type Account, createAccount } from '@dev/emulator/accounts';
import type { Team } from '@domain/team/types';
import { insertGame, insertMembership, insertTeam } from '@tests/support/fixtures';

import { expect, test } from './app-test';
import { buildUniqueName } from './shared-data';
import { signUp } from './steps/account-steps';

async function insertHeadCoach(team: Team): Promise<Account> {
  const headCoach = await createAccount({ displayName: 'Sungho Park', jersey: 17 });
  await insertMembership(team, headCoach, { role: 'head_coach' });
  return headCoach;
}

test('acceptance 2: the creator of a team is its head coach and only member', async ({ openApp }) => {
  const page = await openApp(await createAccount({ displayName: 'Sungho Park' }));

  await getButton(page, 'Create a team').click();
  await getButton(page, 'Team logo').click();
  await chooseLibraryPhotos(page, [await drawPlainPhoto()]);
  await waitForSheetClose(page);
  await getField(page, 'Team name').fill('Ice Owls');
  await getField(page, 'Short name').fill('OWL');
  await getButton(page, 'Create team').click();

  await expect(page.getByRole('heading', { name: 'Ice Owls' })).toBeVisible();
  await expect(getButton(page, 'Sungho Park · Head coach')).toBeVisible();
  await expect(getText(page, '1 member').first()).toBeVisible();
  await expect(page.locator('img[src*="/media/"]').last()).toHaveJSProperty('naturalWidth', 512);
});

test('acceptance 3: an approved requester joins the roster and gets an alert', async ({ openApp }) => {
  const team = await insertTeam({ name: buildUniqueName('Harbor Seals') });
  const headCoach = await insertHeadCoach(team);
  const requesterPage = await openApp(await createAccount({ displayName: 'Mina Lee' }));
  await getButton(requesterPage, 'Find a team').click();
  await requesterPage.getByRole('searchbox').fill(team.name.toLowerCase().replaceAll(' ', ''));
  await getButton(requesterPage, new RegExp(`^${team.name}`)).click();
  await getButton(requesterPage, 'Request to join').click();
  await getField(requesterPage, 'Jersey number').fill('22');
  await getField(requesterPage, 'Message').fill('Three seasons on the wing.');
  await pressSheetButton(requesterPage, 'Send request');
  await expect(getText(requesterPage, 'Request pending')).toBeVisible();

  const coachPage = await openApp(headCoach, `/teams/${team.id}`);
  await getButton(coachPage, '1 join request waiting').click();
  await expect(getText(coachPage, 'Three seasons on the wing.')).toBeVisible();
  await getButton(coachPage, 'Approve Mina Lee').click();

  await expect(getButton(requesterPage, 'Mina Lee · #22')).toBeVisible();
  await getButton(requesterPage, 'Back').click();
  await getTab(requesterPage, 'Home').click();
  await getButton(requesterPage, /^Alerts/).click();
  await expect(getButton(requesterPage, /^Join request approved/)).toBeVisible();
});

test('approving a taken jersey asks for another number', async ({ openApp }) => {
  const team = await insertTeam();
  await insertMembership(team, await createAccount({ displayName: 'Mina Lee', jersey: 17 }), {
    status: 'pending',
  });
  const page = await openApp(await insertHeadCoach(team), `/teams/${team.id}`);

  await getButton(page, 'Team admin').click();
  await getButton(page, 'Approve Mina Lee').click();
  await expect(getText(page, 'Number 17 is taken')).toBeVisible();
  await getField(page, 'Jersey number').fill('71');
  await pressSheetButton(page, 'Approve');

  await expect(getText(page, 'No requests waiting')).toBeVisible();
  await expect(getButton(page, /^Mina Lee · #71/)).toBeVisible();
});

test('a head coach leaves only after handing over', async ({ openApp }) => {
  const team = await insertTeam();
  await insertMembership(team, await createAccount({ displayName: 'Mina Lee' }));
  const page = await openApp(await insertHeadCoach(team), `/teams/${team.id}`);

  await getButton(page, 'More').click();
  await pressSheetButton(page, 'Leave team');
  await pressSheetButton(page, 'Choose a new head coach');
  await getButton(page, /^Mina Lee/).click();
  await pressSheetButton(page, 'Make head coach');
  await pressSheetButton(page, 'Hand over');
  await expect(getButton(page, /^Sungho Park · Coach/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'More').click();
  await pressSheetButton(page, 'Leave team');
  await pressSheetButton(page, 'Leave');

  await expect(getButton(page, 'Request to join')).toBeVisible();
  await expect(getButton(page, 'Mina Lee · Head coach')).toBeVisible();
  await expect(getText(page, 'Sungho Park')).toHaveCount(0);
});

test('an invitation link opens the join request after signup', async ({ openApp }) => {
  const team = await insertTeam();
  const coachPage = await openApp(await insertHeadCoach(team), `/teams/${team.id}`);
  await getButton(coachPage, 'Invite players').click();
  const link = await getText(coachPage, /\/invite\//).innerText();

  const inviteePage = await openApp(null, link);
  await signUp(inviteePage, 'Mina Lee');
  await pressSheetButton(inviteePage, 'Send request');

  await expect(getText(inviteePage, 'Request pending')).toBeVisible();
  await expect(getButton(coachPage, '1 join request waiting')).toBeVisible();
});

test('a team schedule exports as an .ics file', async ({ openApp }) => {
  const team = await insertTeam();
  await insertGame({ homeTeam: team, startsAt: Date.parse('2099-03-07T06:00+09:00') });
  const page = await openApp(await insertHeadCoach(team), `/teams/${team.id}`);

  await getTab(page, 'Games').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export to calendar (.ics)').click(),
  ]);

  const content = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  expect(content).toContain('SUMMARY:Ice Owls vs Blizzard');
  expect(content).toContain('DTSTART:20990306T210000Z');
});
