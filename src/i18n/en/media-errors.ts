import type { MediaErrorReason } from '@domain/media/error-reasons';

export const mediaErrors: Record<MediaErrorReason, string> = {
  photo_too_large: 'A photo can be up to {{edgePx}} px and {{megabytes}} MB.',
};
