import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { AppError } from './errors';

export type PhotoSource = 'camera' | 'library';

const JPEG_QUALITY = 0.8;

export async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
  const response = await (source === 'camera'
    ? requestCameraPermissionsAsync()
    : requestMediaLibraryPermissionsAsync());
  return response.granted;
}

/** Returns the URIs of the photos that the user took or chose, and none when they cancelled. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
  const result = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }));
  return result.assets?.map((asset) => asset.uri) ?? [];
}

/** Android may end the app while its camera is open. This returns that pick's URIs, once, after the restart. */
export async function takeInterruptedPick(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.map((asset) => asset.uri) ?? []) : [];
}

/** Returns the URI of an upright JPEG copy within `maxEdgePx`. Encoding it again drops EXIF, location included. */
export async function resizePhoto(uri: string, maxEdgePx: number): Promise<string> {
  // The picker may report the size before EXIF rotation, so the decoded image decides the longer edge.
  const decodeContext = ImageManipulator.manipulate(uri);
  const original = await decodeContext.renderAsync().catch((error: unknown) => {
    throw new AppError(`Cannot decode the photo at ${uri}: ${String(error)}`, {
      reason: 'photo_unreadable',
    });
  });
  const size =
    original.width >= original.height
      ? { width: Math.min(original.width, maxEdgePx) }
      : { height: Math.min(original.height, maxEdgePx) };
  const resizeContext = ImageManipulator.manipulate(original).resize(size);
  const resized = await resizeContext.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A context also holds its decoded bitmap until it is released or garbage collected.
  for (const nativeObject of [decodeContext, original, resizeContext, resized]) nativeObject.release();
  return result.uri;
}
