export { DeleteAccountScreen } from './screens/delete-account-screen';
export { OperatorsScreen } from './screens/operators-screen';
export { SettingsScreen } from './screens/settings-screen';
