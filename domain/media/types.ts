import type { EpochMs } from '../document';

export type MediaOwner = { ownerType: 'user' | 'team' | 'game'; ownerId: string };

/** `media/{key}`, server-only. The bytes are in `media/{key}/chunks/{chunkIndex}`. */
export type Media = MediaOwner & { id: string; byteCount: number; createdAt: EpochMs };
