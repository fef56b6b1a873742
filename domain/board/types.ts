import type { UserSummary } from '../account/types';
import type { EpochMs } from '../document';

export const BOARDS = ['global', 'team', 'market'] as const;
export type Board = (typeof BOARDS)[number];

export const MARKET_CATEGORIES = ['stick', 'skates', 'protective', 'other'] as const;
export type MarketCategory = (typeof MARKET_CATEGORIES)[number];

export const SALE_STATUSES = ['selling', 'reserved', 'sold'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

export const REPORT_REASONS = ['spam', 'abuse', 'fraud', 'inappropriate', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export type AuthoredText = {
  id: string;
  /** Null once the author's account is deleted. */
  authorId: string | null;
  author: UserSummary;
  body: string;
  createdAt: EpochMs;
  editedAt: EpochMs | null;
};

/** `posts/{postId}`. `teamId` is null outside a team board, as are the sale fields outside the market. */
export type Post = AuthoredText & {
  board: Board;
  teamId: string | null;
  title: string;
  photoKeys: string[];
  /** A 512 px copy of the first photo, for lists. */
  thumbnailKey: string | null;
  category: MarketCategory | null;
  priceKrw: number | null;
  saleStatus: SaleStatus | null;
  isNotice: boolean;
  likeCount: number;
  commentCount: number;
  deleted: boolean;
};

/** Identifies one board. */
export type BoardScope = Pick<Post, 'board' | 'teamId'>;

/** What the author enters in the post form and can edit later. */
export type PostContent = Pick<
  Post,
  'title' | 'body' | 'photoKeys' | 'thumbnailKey' | 'category' | 'priceKrw'
>;

/** `posts/{postId}/comments/{commentId}` */
export type Comment = AuthoredText;

/** `posts/{postId}/privateComments/{commentId}`. `readerIds` is `[sellerId, buyerId]`. */
export type PrivateComment = Comment & { readerIds: string[] };

/** `posts/{postId}/likes/{userId}` */
export type Like = { id: string; userId: string; createdAt: EpochMs };

/** `reports/{reportId}`. `commentId` is null when the post itself is reported. */
export type Report = {
  id: string;
  reporterId: string;
  postId: string;
  commentId: string | null;
  reason: ReportReason;
  detail: string;
  status: 'open' | 'removed' | 'dismissed';
  createdAt: EpochMs;
};

/** A public comment or, when `commentId` is null, a post. */
export type ContentTarget = Pick<Report, 'postId' | 'commentId'>;
