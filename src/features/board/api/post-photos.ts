import { type FormPhoto, getFormPhotoUri, storeFormPhoto } from '@/lib/form-photo';
import { resizePhoto } from '@/lib/photos';
import type { MediaStore } from '@/services/media-store';
import type { Post } from '@domain/board/types';
import { LIMITS } from '@domain/limits';

type PostMedia = Pick<Post, 'photoKeys' | 'thumbnailKey'>;

// storeFormPhoto recognises a repeated upload by its URI, so a retry must reuse the resized file.
const thumbnailUrisByPhotoUri = new Map<string, string>();

async function storeThumbnail(photo: FormPhoto, mediaStore: MediaStore): Promise<string> {
  const photoUri = getFormPhotoUri(photo, mediaStore);
  const uri =
    thumbnailUrisByPhotoUri.get(photoUri) ?? (await resizePhoto(photoUri, LIMITS.photo.thumbnailEdgePx));
  thumbnailUrisByPhotoUri.set(photoUri, uri);
  return storeFormPhoto({ uri }, mediaStore);
}

/** Uploads the new photos, and a thumbnail unless the first photo is still that of `storedMedia`. */
export async function storePostPhotos(
  photos: FormPhoto[],
  storedMedia: PostMedia | undefined,
  mediaStore: MediaStore,
): Promise<PostMedia> {
  const [firstPhoto] = photos;
  if (!firstPhoto) return { photoKeys: [], thumbnailKey: null };

  // One at a time: on a weak connection, parallel uploads would all reach the timeout together.
  const photoKeys: string[] = [];
  for (const photo of photos) photoKeys.push(await storeFormPhoto(photo, mediaStore));

  const storedThumbnailKey = storedMedia?.photoKeys[0] === photoKeys[0] ? storedMedia?.thumbnailKey : null;
  return { photoKeys, thumbnailKey: storedThumbnailKey ?? (await storeThumbnail(firstPhoto, mediaStore)) };
}
