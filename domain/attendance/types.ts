import type { Position } from '../account/types';
import type { EpochMs } from '../document';

export const ATTENDANCE_ANSWERS = ['going', 'maybe', 'not_going'] as const;
export type AttendanceAnswer = (typeof ATTENDANCE_ANSWERS)[number];

/** `games/{gameId}/attendance/{teamId}_{userId}` */
export type Attendance = {
  id: string;
  teamId: string;
  userId: string;
  answer: AttendanceAnswer;
  /** The member's roster position when answering, so that goalies are counted without reading the roster. */
  position: Position | null;
  /** The start time that was answered. After a game moves, the answer no longer counts. */
  gameStartsAt: EpochMs;
  updatedAt: EpochMs;
};
