export { PinnedPhotos } from './components/pinned-photos';
export { Scoreboard } from './components/scoreboard';
export { SheetWarnings } from './components/sheet-warnings';
export type { EditorParams } from './editor-context';
export { SheetEditorScreen } from './screens/sheet-editor-screen';
export { type SheetEventParams, SheetEventScreen } from './screens/sheet-event-screen';
