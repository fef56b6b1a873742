import { randomUUID } from 'node:crypto';

import { buildInitialPostFields } from '@domain/board/new-post';
import type { ContentTarget, Post } from '@domain/board/types';
import { LIMITS } from '@domain/limits';
import { HOUR_MS } from '@domain/time/seoul-time';
import { firestore } from '@functions/lib/firestore';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';

import { writeAuthoredText, writeLike } from './board-writes';
import type { DemoPost, DemoReport, DemoUserName } from './demo-post';
import { DISCUSSION_POSTS } from './discussion-posts';
import { drawGearPhoto, type GearPhoto } from './draw-gear-photo';
import { MARKET_POSTS } from './market-posts';
import type { Client } from '../emulator/client';
import { uploadPhoto } from '../emulator/upload-photo';

type Participants = {
  teamId: string;
  operator: Client;
  headCoach: Client;
  /** At least four approved members of the team, starting with the demo player. */
  teammates: Client[];
  /** At least four users outside the team. */
  otherPlayers: Client[];
};

function getClient(
  { operator, headCoach, teammates, otherPlayers }: Participants,
  name: DemoUserName,
): Client {
  if (name === 'operator') return operator;
  if (name === 'headCoach') return headCoach;
  const client = (name.startsWith('teammate') ? teammates : otherPlayers)[Number(name.at(-1))];
  if (!client) throw new Error(`No client for ${name}; teammates and otherPlayers each need four.`);
  return client;
}

/** The rules require the server's time at creation, so the Admin SDK moves it afterwards. */
async function backdateDocument(path: string, ageHours: number): Promise<void> {
  await firestore
    .doc(path)
    .update({ createdAt: Timestamp.fromMillis(Math.round(Date.now() - ageHours * HOUR_MS)) });
}

async function uploadGearPhotos(
  author: Client,
  photos: GearPhoto[],
): Promise<Pick<Post, 'photoKeys' | 'thumbnailKey'>> {
  const photoKeys: string[] = [];
  for (const photo of photos) photoKeys.push(await uploadPhoto(author, await drawGearPhoto(photo)));
  const thumbnail = photos[0] && (await drawGearPhoto(photos[0], LIMITS.photo.thumbnailEdgePx));
  return { photoKeys, thumbnailKey: thumbnail ? await uploadPhoto(author, thumbnail) : null };
}

function seedReport(
  participants: Participants,
  target: ContentTarget,
  { reporter, ...fields }: DemoReport,
): Promise<void> {
  const client = getClient(participants, reporter);
  return setDoc(doc(client.firestore, `reports/${randomUUID()}`), {
    ...target,
    ...fields,
    reporterId: client.userId,
    status: 'open',
    createdAt: serverTimestamp(),
  });
}

async function seedComments(participants: Participants, post: DemoPost): Promise<void> {
  const { id: postId, comments = [] } = post;
  for (const [index, { author, body, buyer, report }] of comments.entries()) {
    const commentId = randomUUID();
    const path = `posts/${postId}/${buyer ? 'privateComments' : 'comments'}/${commentId}`;
    const readerIds = buyer && [post.author, buyer].map((name) => getClient(participants, name).userId);
    await writeAuthoredText(
      getClient(participants, author),
      path,
      readerIds ? { body, readerIds } : { body },
    );
    await backdateDocument(path, post.ageHours * (1 - (index + 1) / (comments.length + 1)));
    if (report) await seedReport(participants, { postId, commentId }, report);
  }
}

async function seedLikes(participants: Participants, { id, board, likeCount }: DemoPost): Promise<void> {
  const { operator, headCoach, teammates, otherPlayers } = participants;
  const members = [...teammates, headCoach];
  const readers = board === 'team' ? members : [...otherPlayers, ...members, operator];
  await Promise.all(readers.slice(0, likeCount).map((reader) => writeLike(reader, id)));
}

async function seedPost(participants: Participants, post: DemoPost): Promise<void> {
  const { id: postId, board, title, body, isNotice = false, photos = [] } = post;
  const author = getClient(participants, post.author);
  await writeAuthoredText(author, `posts/${postId}`, {
    ...buildInitialPostFields({ board, teamId: board === 'team' ? participants.teamId : null }, isNotice),
    ...(await uploadGearPhotos(author, photos)),
    title,
    body,
    category: null,
    priceKrw: null,
    ...post.listing,
  });
  await backdateDocument(`posts/${postId}`, post.ageHours);
  await seedComments(participants, post);
  await seedLikes(participants, post);
  if (post.report) await seedReport(participants, { postId, commentId: null }, post.report);
}

/** Triggers fill in the like and comment counters shortly after this resolves. */
export async function seedDemoBoards(participants: Participants): Promise<void> {
  for (const post of [...DISCUSSION_POSTS, ...MARKET_POSTS]) await seedPost(participants, post);
}
