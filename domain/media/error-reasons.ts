export type MediaErrorReason = 'photo_too_large';
