export { PushProvider } from './components/push-provider';
