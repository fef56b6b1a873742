import type { MediaErrorReason } from '@domain/media/error-reasons';

export const mediaErrors: Record<MediaErrorReason, string> = {
  photo_too_large: '사진은 {{edgePx}}px, {{megabytes}}MB까지 올릴 수 있어요.',
};
