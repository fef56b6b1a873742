export { DraftProvider } from './components/draft-provider';
