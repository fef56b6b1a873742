import type { Board, MarketCategory, ReportReason, SaleStatus } from '@domain/board/types';

import type { GearPhoto } from './draw-gear-photo';

export const DEMO_POST_IDS = {
  leagueNotice: 'post-league-notice',
  pickupGame: 'post-pickup-game',
  teamNotice: 'post-team-notice',
  /** Sold by the demo player, with two private threads. */
  skates: 'post-skates',
  /** Reserved for the demo player, who has a private thread with its seller. */
  stick: 'post-stick',
  shoulderPads: 'post-shoulder-pads',
  soldHelmet: 'post-helmet',
};

/** `teammate0` is the demo player. */
export type DemoUserName = 'operator' | 'headCoach' | `${'teammate' | 'other'}${0 | 1 | 2 | 3}`;

export type DemoReport = { reporter: DemoUserName; reason: ReportReason; detail: string };

export type DemoComment = {
  author: DemoUserName;
  body: string;
  /** Makes the comment private, in the thread between the seller and this buyer. */
  buyer?: DemoUserName;
  report?: DemoReport;
};

export type DemoPost = {
  id: string;
  board: Board;
  author: DemoUserName;
  ageHours: number;
  title: string;
  body: string;
  likeCount: number;
  isNotice?: boolean;
  listing?: { category: MarketCategory; priceKrw: number; saleStatus: SaleStatus };
  photos?: GearPhoto[];
  comments?: DemoComment[];
  report?: DemoReport;
};
