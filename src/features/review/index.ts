export { OperatorGameActions } from './components/operator-game-actions';
export { SheetPhotos } from './components/sheet-photos';
export { SheetRecord } from './components/sheet-record';
export { ReviewQueueScreen } from './screens/review-queue-screen';
export { ReviewScreen } from './screens/review-screen';
