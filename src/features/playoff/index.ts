export { BracketTab } from './components/bracket-tab';
export { ChampionCard } from './components/champion-card';
export { PlayoffBanner, StartPlayoffsBanner } from './components/playoff-banners';
export { StartPlayoffsScreen } from './screens/start-playoffs-screen';
