import type { Position } from '@domain/account/types';
import type { AttendanceAnswer } from '@domain/attendance/types';
import type { Game } from '@domain/game/types';
import { replyToInquiryCallable } from '@domain/inquiry/callables';
import type { Inquiry } from '@domain/inquiry/types';
import { requestToJoinTeamCallable } from '@domain/team/callables';
import { buildMembershipId } from '@domain/team/membership';
import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';

import { DEMO_IDS } from './demo-league';
import { getCyclicItem } from './random';
import { createDemoClient, type DemoTeam } from './seed-teams';
import type { Client } from '../emulator/client';
import { fetchDocument } from '../season-file/fetch-tables';

// Number 17 is taken, so approving the first request asks for another jersey.
const APPLICANTS: { name: string; position: Position; jersey: number; message: string | null }[] = [
  {
    name: '오하준',
    position: 'F',
    jersey: 17,
    message: '하키 3년 차 윙어예요. 주말 경기는 모두 나갈 수 있어요!',
  },
  { name: '서예린', position: 'D', jersey: 24, message: '이준서 선수 소개로 신청해요. 잘 부탁드립니다.' },
  { name: '마준호', position: 'G', jersey: 1, message: null },
];

/** In roster order. Null is a member who has not answered. */
const ATTENDANCE_PATTERN: (AttendanceAnswer | null)[] = [
  'going',
  'going',
  'going',
  'maybe',
  'going',
  null,
  'going',
  'not_going',
  'going',
  'going',
  null,
  'going',
];

const INQUIRIES: Pick<Inquiry, 'id' | 'category' | 'body' | 'reply'>[] = [
  {
    id: DEMO_IDS.inquiries.answered,
    category: 'bug',
    body: '고양 울브스전 첫 골이 게스트 득점으로 나와요. 확인 부탁드려요.',
    reply: '알려 주셔서 고마워요. 심판에게 확인해서 기록을 정정했고, 개인 기록에도 반영됐어요.',
  },
  {
    id: DEMO_IDS.inquiries.open,
    category: 'feature',
    body: '파워플레이 골과 숏핸디드 골도 따로 볼 수 있으면 좋겠어요.',
    reply: null,
  },
];

export async function seedJoinRequests(teamId: string): Promise<void> {
  for (const { name, position, jersey, message } of APPLICANTS) {
    const applicant = await createDemoClient(name, { userId: `applicant-${jersey}`, position, jersey });
    await applicant.call(requestToJoinTeamCallable, { teamId, jersey, message });
  }
}

export async function seedAttendance({ id: teamId, headCoach, players }: DemoTeam): Promise<void> {
  const gamePath = `games/${DEMO_IDS.games.upcoming}`;
  const game = await fetchDocument<Game>(headCoach, gamePath);
  for (const [index, { firestore, userId, profile }] of players.entries()) {
    const answer = getCyclicItem(ATTENDANCE_PATTERN, index);
    if (answer === null) continue;
    await setDoc(doc(firestore, gamePath, 'attendance', buildMembershipId(teamId, userId)), {
      teamId,
      userId,
      answer,
      position: profile.position,
      gameStartsAt: Timestamp.fromMillis(game.startsAt),
      updatedAt: serverTimestamp(),
    });
  }
}

export async function seedInquiries({ firestore, userId }: Client, operator: Client): Promise<void> {
  for (const { id: inquiryId, category, body, reply } of INQUIRIES) {
    await setDoc(doc(firestore, 'inquiries', inquiryId), {
      userId,
      category,
      body,
      reply: null,
      status: 'open',
      createdAt: serverTimestamp(),
      answeredAt: null,
    });
    if (reply !== null) await operator.call(replyToInquiryCallable, { inquiryId, reply });
  }
}

export async function seedMeasurements({ firestore, userId }: Client): Promise<void> {
  await setDoc(doc(firestore, `profiles/${userId}/private/measurements`), { heightCm: 178, weightKg: 76 });
}
