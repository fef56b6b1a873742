export { SlotFields } from './components/slot-fields';
export { type SeasonWithTeams, useSeasonWithTeams } from './hooks';
export { EditGameScreen } from './screens/edit-game-screen';
export { GenerateScheduleScreen } from './screens/generate-schedule-screen';
export { NewGameScreen } from './screens/new-game-screen';
export { PasteScheduleScreen } from './screens/paste-schedule-screen';
export { type SchedulePreviewParams, SchedulePreviewScreen } from './screens/schedule-preview-screen';
