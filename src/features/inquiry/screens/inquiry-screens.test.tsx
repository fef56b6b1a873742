import { act, screen, userEvent } from '@testing-library/react-native';

import { callFunction } from '@/lib/call-function';
import { AppError } from '@/lib/errors';
import { replyToInquiryCallable } from '@domain/inquiry/callables';
import type { Inquiry } from '@domain/inquiry/types';
import { buildInquiry } from '@tests/support/alert-builders';
import { buildFailingLiveSource, buildLiveSource } from '@tests/support/live-sources';
import { pressButton } from '@tests/support/press-button';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';

import { InquiriesScreen } from './inquiries-screen';
import { InquiryInboxScreen } from './inquiry-inbox-screen';
import { InquiryScreen } from './inquiry-screen';
import { NewInquiryScreen } from './new-inquiry-screen';
import * as inquiryApi from '../api';
import { inquiryKeys } from '../query-keys';

jest.mock('../api');
const api = jest.mocked(inquiryApi);

const OPEN_INQUIRY = buildInquiry();
const ANSWERED_INQUIRY = buildInquiry({ body: 'Can we add a rink?', reply: 'It is added.' });

async function submitInquiry(body: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText('Message'), body);
  await pressButton('Send inquiry');
}

function renderThread(inquiry: Inquiry, isOperator: boolean) {
  api.watchInquiry.mockReturnValue(buildLiveSource(inquiry));
  return renderScreen(<InquiryScreen route={{ params: { inquiryId: inquiry.id } }} />, {
    session: { isOperator },
  });
}

it('lists the user’s inquiries with their replies', async () => {
  api.watchUserInquiries.mockReturnValue(buildLiveSource([OPEN_INQUIRY, ANSWERED_INQUIRY]));

  await renderScreen(<InquiriesScreen />);

  expect(await screen.findByText(OPEN_INQUIRY.body)).toBeOnTheScreen();
  expect(screen.getByText('It is added.')).toBeOnTheScreen();
});

it('offers a new inquiry when the list fails to load', async () => {
  api.watchUserInquiries.mockReturnValue(buildFailingLiveSource(new Error('The listener failed.')));

  await renderScreen(<InquiriesScreen />);

  expect(await screen.findByRole('button', { name: 'New inquiry' })).toBeOnTheScreen();
});

it('splits the inbox into open and answered', async () => {
  api.watchInbox.mockImplementation((status) =>
    buildLiveSource([status === 'open' ? OPEN_INQUIRY : ANSWERED_INQUIRY]),
  );
  await renderScreen(<InquiryInboxScreen />);
  await screen.findByText(OPEN_INQUIRY.body);

  await userEvent.press(screen.getByRole('tab', { name: 'Answered' }));

  expect(await screen.findByText(ANSWERED_INQUIRY.body)).toBeOnTheScreen();
  expect(screen.queryByText(OPEN_INQUIRY.body)).not.toBeOnTheScreen();
});

describe('form', () => {
  it('sends the category and the text', async () => {
    await renderScreen(<NewInquiryScreen />);

    await userEvent.press(screen.getByRole('radio', { name: 'Bug' }));
    await submitInquiry('The table is empty.');

    expect(api.createInquiry).toHaveBeenCalledWith({
      id: expect.any(String),
      userId: SESSION_USER_ID,
      category: 'bug',
      body: 'The table is empty.',
    });
  });

  it('refuses text past the limit and keeps it', async () => {
    const body = '가'.repeat(5001);
    await renderScreen(<NewInquiryScreen />);

    await submitInquiry(body);

    expect(await screen.findByText('Use at most 5,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(body);
    expect(api.createInquiry).not.toHaveBeenCalled();
  });

  it.each([
    ['First text', 1],
    ['Edited text', 2],
  ])('after a timeout, sends "%s" with %i distinct ids in all', async (retriedBody, expectedIdCount) => {
    api.createInquiry.mockRejectedValueOnce(new AppError('No response.', { reason: 'timeout' }));
    await renderScreen(<NewInquiryScreen />);
    await submitInquiry('First text');

    await submitInquiry(retriedBody);

    expect(api.createInquiry).toHaveBeenCalledTimes(2);
    expect(new Set(api.createInquiry.mock.calls.map(([{ id }]) => id)).size).toBe(expectedIdCount);
  });
});

describe('thread', () => {
  it('shows the author a waiting notice and no reply form', async () => {
    await renderThread(OPEN_INQUIRY, false);

    expect(await screen.findByText('Waiting for a reply')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reply')).not.toBeOnTheScreen();
  });

  it('sends an operator’s reply', async () => {
    await renderThread(OPEN_INQUIRY, true);

    await userEvent.paste(await screen.findByLabelText('Reply'), 'Corrected.');
    await pressButton('Send reply');

    expect(callFunction).toHaveBeenCalledWith(replyToInquiryCallable, {
      inquiryId: OPEN_INQUIRY.id,
      reply: 'Corrected.',
    });
  });

  it('keeps a typed reply when another operator answers first', async () => {
    const { id } = OPEN_INQUIRY;
    const { queryClient } = await renderThread(OPEN_INQUIRY, true);
    await userEvent.paste(await screen.findByLabelText('Reply'), 'My draft');

    await act(async () => queryClient.setQueryData(inquiryKeys.inquiry(id), { ...ANSWERED_INQUIRY, id }));

    expect(await screen.findByText('This inquiry already has a reply.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('My draft');
  });
});
