import type { Measurements, Profile, User } from '@domain/account/types';
import type { Alert, AlertPrefs, AlertRequest, DeviceToken } from '@domain/alert/types';
import type { Attendance } from '@domain/attendance/types';
import type { Comment, Like, Post, PrivateComment, Report } from '@domain/board/types';
import type { Game, GameHistoryEntry } from '@domain/game/types';
import type { Inquiry } from '@domain/inquiry/types';
import type { Media } from '@domain/media/types';
import type { SearchShard } from '@domain/search/types';
import type { League, Season } from '@domain/season/types';
import type { GameEvent, GameSheet } from '@domain/sheet/types';
import type { Standings } from '@domain/standings/types';
import type { BoxScore, Leaderboard, PlayerSeasonStats } from '@domain/statistics/types';
import type { Membership, Team } from '@domain/team/types';

import { getCollection } from './firestore';

/** `rateLimits/{userId}_{action}` */
type RateWindow = { userId: string; startedAt: number; actionCount: number };

/** `accountTombstones/{userId}`: makes the rules deny a new user document. A TTL policy deletes it. */
type AccountTombstone = { expiresAt: number };

export const collections = {
  users: getCollection<User>('users'),
  accountTombstones: getCollection<AccountTombstone>('accountTombstones'),
  profiles: getCollection<Profile>('profiles'),
  profilePrivate: (userId: string) => getCollection<Measurements>(`profiles/${userId}/private`),
  teams: getCollection<Team>('teams'),
  memberships: getCollection<Membership>('memberships'),
  leagues: getCollection<League>('leagues'),
  seasons: getCollection<Season>('seasons'),
  games: getCollection<Game>('games'),
  sheets: (gameId: string) => getCollection<GameSheet>(`games/${gameId}/sheets`),
  events: (gameId: string) => getCollection<GameEvent>(`games/${gameId}/events`),
  history: (gameId: string) => getCollection<GameHistoryEntry>(`games/${gameId}/history`),
  attendance: (gameId: string) => getCollection<Attendance>(`games/${gameId}/attendance`),
  boxScores: getCollection<BoxScore>('boxScores'),
  standings: getCollection<Standings>('standings'),
  leaderboards: getCollection<Leaderboard>('leaderboards'),
  playerSeasonStats: getCollection<PlayerSeasonStats>('playerSeasonStats'),
  searchIndex: getCollection<SearchShard>('searchIndex'),
  posts: getCollection<Post>('posts'),
  comments: (postId: string) => getCollection<Comment>(`posts/${postId}/comments`),
  privateComments: (postId: string) => getCollection<PrivateComment>(`posts/${postId}/privateComments`),
  likes: (postId: string) => getCollection<Like>(`posts/${postId}/likes`),
  reports: getCollection<Report>('reports'),
  inquiries: getCollection<Inquiry>('inquiries'),
  alerts: getCollection<Alert>('alerts'),
  alertRequests: getCollection<AlertRequest>('alertRequests'),
  alertPrefs: getCollection<AlertPrefs>('alertPrefs'),
  deviceTokens: getCollection<DeviceToken>('deviceTokens'),
  media: getCollection<Media>('media'),
  rateLimits: getCollection<RateWindow>('rateLimits'),
};

export const operatorsQuery = collections.users.where('isOperator', '==', true);
