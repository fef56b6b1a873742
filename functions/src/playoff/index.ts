export { startPlayoffs } from './start-playoffs';
