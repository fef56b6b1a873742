export { AccountQueryProvider } from './components/account-query-provider';
export { renderOperatorLayout } from './components/operator-layout';
export { SessionGate } from './components/session-gate';
export { useAuthAccount, useProfile } from './hooks';
export { LoginScreen } from './screens/login-screen';
export { type Session, SessionContext, useSession } from './session';
