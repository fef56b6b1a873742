import AsyncStorage from '@react-native-async-storage/async-storage';
import { limit, query, Timestamp, where } from 'firebase/firestore';
import { z } from 'zod';

import { fetchDocuments, getCollection } from '@/lib/firestore';
import { CLOCK_MODES, type ClockMode } from '@domain/clock/game-clock';
import type { EpochMs } from '@domain/document';
import { LIMITS } from '@domain/limits';
import type { Membership } from '@domain/team/types';

const CLOCK_MODE_STORAGE_KEY = 'clock-mode';

/** Only the team's staff can read these memberships. */
export function fetchDepartedMembers(teamId: string, leftAfter: EpochMs): Promise<Membership[]> {
  return fetchDocuments(
    query(
      getCollection('memberships'),
      where('teamId', '==', teamId),
      where('leftAt', '>', Timestamp.fromMillis(leftAfter)),
      limit(LIMITS.team.memberCount),
    ),
  );
}

export async function readClockMode(): Promise<ClockMode> {
  return z
    .enum(CLOCK_MODES)
    .catch('elapsed')
    .parse(await AsyncStorage.getItem(CLOCK_MODE_STORAGE_KEY));
}

export function writeClockMode(mode: ClockMode): Promise<void> {
  return AsyncStorage.setItem(CLOCK_MODE_STORAGE_KEY, mode);
}
