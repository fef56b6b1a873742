export { BoardsScreen } from './screens/boards-screen';
