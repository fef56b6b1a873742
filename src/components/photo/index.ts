export { PhotoSourceSheet } from './photo-source-sheet';
export { PhotoStrip } from './photo-strip';
export { PhotoViewer } from './photo-viewer';
export { ROUND_PHOTO_SIZE, RoundPhotoPicker } from './round-photo-picker';
