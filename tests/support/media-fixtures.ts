import { drawPlainPhoto } from '@dev/browser/app-page';
import { uploadPhoto } from '@functions/media/upload-photo';

/** Stores a small photo that `userId` owns, and returns its key. */
export async function insertPhoto(userId: string): Promise<string> {
  return uploadPhoto(userId, await drawPlainPhoto(8, 8));
}
