export { OperatorConsoleCard } from './components/operator-console-card';
export { OperatorQueues } from './components/operator-queues';
export { EditSeasonScreen } from './screens/edit-season-screen';
export { NewSeasonScreen } from './screens/new-season-screen';
export { OperatorConsoleScreen } from './screens/operator-console-screen';
export { SeasonAdminScreen } from './screens/season-admin-screen';
