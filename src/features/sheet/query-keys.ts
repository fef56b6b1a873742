import type { EpochMs } from '@domain/document';

export const sheetKeys = {
  clockMode: ['clockMode'] as const,
  departedMembers: (teamId: string, leftAfter: EpochMs) => ['departedMembers', teamId, leftAfter] as const,
};
