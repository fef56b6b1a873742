export { OwnSeasonStats } from './components/own-season-stats';
export { PlayerScreen } from './screens/player-screen';
export { ProfileScreen } from './screens/profile-screen';
