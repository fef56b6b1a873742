import { screen, userEvent } from '@testing-library/react-native';

import { watchProfile } from '@/features/auth/api/profile-api';
import { watchPost } from '@/features/board/api/posts';
import { setUserBlocked } from '@/features/board/api/safety';
import { callFunction } from '@/lib/call-function';
import { AppError } from '@/lib/errors';
import { resolveReportCallable, setUserSuspensionCallable } from '@domain/board/callables';
import { buildComment, buildPost, buildReport } from '@tests/support/board-builders';
import { buildProfile, buildUser } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { pressButton } from '@tests/support/press-button';
import { renderScreen } from '@tests/support/render-screen';

import { BlockedUsersScreen, ReportQueueScreen } from '..';
import { watchComment, watchOpenReports, watchSuspendedUsers } from '../api';

jest.mock('@/features/auth/api/profile-api');
jest.mock('@/features/board/api/posts');
jest.mock('@/features/board/api/safety');
jest.mock('../api');

const COMMENT = buildComment({ body: 'You should quit.' });
const REPORT = buildReport({ commentId: COMMENT.id, reason: 'abuse' });

beforeEach(() => {
  jest.mocked(watchProfile).mockReturnValue(buildLiveSource(buildProfile({ displayName: 'Sejin Oh' })));
  jest.mocked(watchPost).mockReturnValue(buildLiveSource(buildPost()));
  jest.mocked(watchComment).mockReturnValue(buildLiveSource(COMMENT));
  jest.mocked(watchOpenReports).mockReturnValue(buildLiveSource([REPORT]));
  jest
    .mocked(watchSuspendedUsers)
    .mockReturnValue(buildLiveSource([{ id: 'sejin', suspendedAt: Date.now() }]));
});

describe('ReportQueueScreen', () => {
  it('removes the reported comment after a confirmation', async () => {
    await renderScreen(<ReportQueueScreen />);
    await screen.findByText('You should quit.');

    await pressButton('Remove');
    await pressButton('Delete');

    expect(jest.mocked(callFunction).mock.calls).toEqual([
      [resolveReportCallable, { reportId: REPORT.id, status: 'removed' }],
    ]);
  });

  describe('removal with suspension', () => {
    async function removeAndSuspend(): Promise<void> {
      await renderScreen(<ReportQueueScreen />);
      await pressButton('Remove');
      await userEvent.press(screen.getByRole('checkbox', { name: /^Also suspend Jiwoo Han/ }));
      await pressButton('Delete and suspend');
    }

    it('suspends the author and removes the comment', async () => {
      await removeAndSuspend();

      expect(jest.mocked(callFunction).mock.calls).toEqual([
        [setUserSuspensionCallable, { userId: COMMENT.authorId, isSuspended: true }],
        [resolveReportCallable, { reportId: REPORT.id, status: 'removed' }],
      ]);
    });

    it('keeps the report open when the suspension fails', async () => {
      jest.mocked(callFunction).mockRejectedValueOnce(new AppError('No response.', { reason: 'timeout' }));

      await removeAndSuspend();

      expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
      expect(callFunction).toHaveBeenCalledTimes(1);
    });
  });

  it('offers no removal for content that is already deleted', async () => {
    jest.mocked(watchComment).mockReturnValue(buildLiveSource(null));

    await renderScreen(<ReportQueueScreen />);

    expect(await screen.findByText('The reported content is already deleted.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  });

  it('restores a suspended user', async () => {
    await renderScreen(<ReportQueueScreen />);

    await userEvent.press(screen.getByRole('tab', { name: 'Suspended users' }));
    await pressButton('Restore, Sejin Oh');

    expect(callFunction).toHaveBeenCalledWith(setUserSuspensionCallable, {
      userId: 'sejin',
      isSuspended: false,
    });
  });
});

it('unblocks a user in BlockedUsersScreen', async () => {
  const user = buildUser({ blockedUserIds: ['sejin'] });
  await renderScreen(<BlockedUsersScreen />, { session: { user } });

  await pressButton('Unblock, Sejin Oh');

  expect(setUserBlocked).toHaveBeenCalledWith(user, 'sejin', false);
});
