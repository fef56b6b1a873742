export { OperatorConsoleCard } from './components/operator-console-card';
