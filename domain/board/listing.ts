import type { MarketCategory, Post, SaleStatus } from './types';

/** A market post, whose sale fields the rules require. */
export type Listing = Post & { category: MarketCategory; priceKrw: number; saleStatus: SaleStatus };

export function isListing(post: Post): post is Listing {
  return post.board === 'market';
}
