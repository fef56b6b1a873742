export { AlertBell } from './components/alert-bell';
export { PushPermissionBanner } from './components/push-permission-banner';
export { PushProvider } from './components/push-provider';
export { UnreadAlerts } from './components/unread-alerts';
export { useUnregisterDevice } from './push-hooks';
export { AlertSettingsScreen } from './screens/alert-settings-screen';
export { AlertsScreen } from './screens/alerts-screen';
