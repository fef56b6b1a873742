import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { watchProfile } from '@/features/auth/api/profile-api';
import { watchUserMemberships } from '@/features/membership/api';
import { AppError } from '@/lib/errors';
import { DELETED_USER_SUMMARY } from '@domain/account/user-summary';
import type { Post } from '@domain/board/types';
import { buildComment, buildPost, LISTING_FIELDS } from '@tests/support/board-builders';
import { buildMembership, buildProfile, buildTeam, buildUser } from '@tests/support/builders';
import { buildFailingLiveSource, buildLiveSource } from '@tests/support/live-sources';
import { pressButton } from '@tests/support/press-button';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';

import {
  BoardsScreen,
  EditPostScreen,
  NewPostScreen,
  PostScreen,
  PrivateThreadScreen,
  TeamNotices,
} from '..';
import { createComment, watchComments, watchPrivateComments } from '../api/comments';
import { fetchLikeSummary, setLike } from '../api/likes';
import { createPost, editPost, fetchMemberRole, watchPost, watchPosts, watchTeamNotices } from '../api/posts';

jest.mock('@/features/auth/api/profile-api');
jest.mock('@/features/membership/api');
jest.mock('../api/comments');
jest.mock('../api/likes');
jest.mock('../api/posts');

const POST = buildPost({ authorId: 'author', likeCount: 3 });
const COMMENT = buildComment({ authorId: 'commenter' });
const TIMEOUT_ERROR = new AppError('No response.', { reason: 'timeout' });

beforeEach(() => {
  jest.mocked(watchUserMemberships).mockReturnValue(buildLiveSource([]));
  jest.mocked(watchProfile).mockReturnValue(buildLiveSource(buildProfile({ displayName: 'Sejin Oh' })));
  jest.mocked(watchPosts).mockReturnValue(buildLiveSource([POST]));
  jest.mocked(watchComments).mockReturnValue(buildLiveSource([COMMENT]));
  jest.mocked(watchPrivateComments).mockReturnValue(buildLiveSource([]));
  jest.mocked(fetchLikeSummary).mockResolvedValue({ isLiked: false, otherLikeCount: 3 });
});

async function renderPost(post: Post, options?: Parameters<typeof renderScreen>[1]) {
  jest.mocked(watchPost).mockReturnValue(buildLiveSource(post));
  const result = await renderScreen(<PostScreen route={{ params: { postId: post.id } }} />, options);
  await screen.findByText(post.body);
  return result;
}

describe('BoardsScreen', () => {
  it('opens a listed post', async () => {
    const { onNavigate } = await renderScreen(<BoardsScreen route={{}} />);

    await pressButton(/^Pickup game on Friday/);

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Post', params: { postId: POST.id } });
  });

  it('hides a blocked user’s posts, even when they fill the first page', async () => {
    const blockedPosts = Array.from({ length: 20 }, () => buildPost({ authorId: 'spammer', title: 'Spam' }));
    jest
      .mocked(watchPosts)
      .mockImplementation((_filter, postLimit) =>
        buildLiveSource([...blockedPosts, POST].slice(0, postLimit)),
      );

    await renderScreen(<BoardsScreen route={{}} />, {
      session: { user: buildUser({ blockedUserIds: ['spammer'] }) },
    });

    expect(await screen.findByText(POST.title)).toBeOnTheScreen();
    expect(screen.queryByText('Spam')).toBeNull();
  });

  it('switches between the boards of the user’s teams', async () => {
    const secondTeam = buildTeam({ name: 'Blizzard' });
    jest
      .mocked(watchUserMemberships)
      .mockReturnValue(buildLiveSource([buildMembership(), buildMembership({ team: secondTeam })]));
    await renderScreen(<BoardsScreen route={{ params: { board: 'team' } }} />);

    await userEvent.press(await screen.findByRole('radio', { name: 'Blizzard' }));

    expect(watchPosts).toHaveBeenLastCalledWith({ board: 'team', teamId: secondTeam.id }, 20);
  });

  it('clears both market filters from the empty state', async () => {
    jest.mocked(watchPosts).mockReturnValue(buildLiveSource([]));
    await renderScreen(<BoardsScreen route={{ params: { board: 'market' } }} />);
    await userEvent.press(screen.getByRole('radio', { name: 'Skates' }));
    await userEvent.press(screen.getByRole('checkbox'));

    await pressButton('Clear filters');

    expect(watchPosts).toHaveBeenLastCalledWith({ board: 'market', teamId: null }, 20);
  });

  it('shows a price of 0 as Free', async () => {
    jest.mocked(watchPosts).mockReturnValue(buildLiveSource([buildPost({ ...LISTING_FIELDS, priceKrw: 0 })]));

    await renderScreen(<BoardsScreen route={{ params: { board: 'market' } }} />);

    expect(await screen.findByText('Free')).toBeOnTheScreen();
  });
});

it('captions a team notice with its author’s role and comment count', async () => {
  jest
    .mocked(watchTeamNotices)
    .mockReturnValue(buildLiveSource([buildPost({ teamId: 'owls', commentCount: 6 })]));
  jest.mocked(fetchMemberRole).mockResolvedValue('head_coach');

  await renderScreen(<TeamNotices teamIds={['owls']} />);

  expect(await screen.findByText('Head coach Sejin Oh · Just now · 6 comments')).toBeOnTheScreen();
});

describe('the post form', () => {
  it('retries after a timeout with the same post id', async () => {
    jest.mocked(createPost).mockRejectedValueOnce(TIMEOUT_ERROR);
    await renderScreen(<NewPostScreen route={{ params: { board: 'global', teamId: null } }} />);
    await userEvent.paste(screen.getByLabelText('Title'), 'Goalie needed');
    await userEvent.paste(screen.getByLabelText('Body'), 'Friday night.');
    await pressButton('Post');
    await screen.findByText(/took too long/);

    await pressButton('Post');

    const [firstCall, secondCall] = jest.mocked(createPost).mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it('saves an edited price that is typed in Korean units', async () => {
    jest.mocked(watchPost).mockReturnValue(buildLiveSource({ ...POST, ...LISTING_FIELDS }));
    await renderScreen(<EditPostScreen route={{ params: { postId: POST.id } }} />);

    await userEvent.paste(await screen.findByDisplayValue('150000'), '12만원');
    await pressButton('Save');

    expect(editPost).toHaveBeenCalledWith(
      POST.id,
      expect.objectContaining({ category: 'skates', priceKrw: 120_000 }),
    );
  });
});

describe('PostScreen', () => {
  it('shows each like tap at once and writes them one at a time', async () => {
    let finishFirstWrite = (): void => undefined;
    jest.mocked(setLike).mockReturnValueOnce(new Promise((resolve) => (finishFirstWrite = resolve)));
    await renderPost(POST);

    for (const name of ['Like, 3', 'Like, 4', 'Like, 3'])
      await userEvent.press(screen.getByRole('checkbox', { name }));

    expect(screen.getByRole('checkbox', { name: 'Like, 4' })).toBeChecked();
    expect(setLike).toHaveBeenCalledTimes(1);
    await act(async () => finishFirstWrite());
    await waitFor(() =>
      expect(jest.mocked(setLike).mock.calls.map(([, , isLiked]) => isLiked)).toEqual([true, false, true]),
    );
  });

  it('refuses a comment past the limit and keeps its text', async () => {
    const body = '가'.repeat(2001);
    await renderPost(POST);

    await userEvent.paste(screen.getByLabelText('Write a comment'), body);
    await pressButton('Send');

    expect(await screen.findByText('Use at most 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(body);
  });

  it('keeps an edited comment when the user closes its sheet and chooses to continue', async () => {
    await renderPost(POST, { session: { userId: 'commenter' } });
    await pressButton(/^Options for the comment/);
    await pressButton('Edit');
    await userEvent.paste(screen.getByLabelText('Body'), 'Edited text');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Body')).toHaveDisplayValue('Edited text');
  });

  it('hides the comments of a blocked user', async () => {
    await renderPost(POST, { session: { user: buildUser({ blockedUserIds: ['commenter'] }) } });

    expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
  });

  it('tells a suspended user why there is no composer', async () => {
    await renderPost(POST, { session: { user: buildUser({ suspendedAt: Date.now() }) } });

    expect(screen.getByText('An operator has suspended your account from posting.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a comment')).toBeNull();
  });

  it.each([
    { role: 'reader', session: {}, expectedLabels: ['Report', 'Block this user'] },
    { role: 'author', session: { userId: 'author' }, expectedLabels: ['Edit', 'Delete'] },
    {
      role: 'operator',
      session: { isOperator: true },
      expectedLabels: ['Pin as a notice', 'Report', 'Block this user', 'Delete'],
    },
  ])('offers the $role $expectedLabels', async ({ session, expectedLabels }) => {
    await renderPost(POST, { session });

    await pressButton('Post options');

    const labels = screen.getAllByText(/^(Edit|Pin as a notice|Report|Block this user|Delete)$/);
    expect(labels.map((label) => label.props.children)).toEqual(expectedLabels);
  });

  it('explains a post that the rules refuse', async () => {
    jest
      .mocked(watchPost)
      .mockReturnValue(buildFailingLiveSource(new AppError('Denied.', { reason: 'permission_denied' })));

    await renderScreen(<PostScreen route={{ params: { postId: POST.id } }} />);

    expect(await screen.findByText('This post is not available')).toBeOnTheScreen();
  });
});

describe('PrivateThreadScreen', () => {
  function renderThread() {
    jest.mocked(watchPost).mockReturnValue(buildLiveSource({ ...POST, ...LISTING_FIELDS }));
    const params = { postId: POST.id, sellerId: 'author', buyerId: SESSION_USER_ID };
    return renderScreen(<PrivateThreadScreen route={{ params }} />);
  }

  it('addresses a comment to the seller and the buyer', async () => {
    await renderThread();

    await userEvent.paste(await screen.findByLabelText('Write privately'), 'Still available?');
    await pressButton('Send');

    expect(createComment).toHaveBeenCalledWith(
      { postId: POST.id, readerIds: ['author', SESSION_USER_ID] },
      expect.any(String),
      expect.objectContaining({ id: SESSION_USER_ID }),
      'Still available?',
    );
  });

  it('shows no menu on a deleted user’s comment, which has no action', async () => {
    const comment = buildComment({ authorId: null, author: DELETED_USER_SUMMARY });
    jest.mocked(watchComments).mockReturnValue(buildLiveSource([comment]));

    await renderThread();

    expect(await screen.findByText(comment.body)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Options for the comment/ })).toBeNull();
  });
});
