export { BlockedUsersScreen } from './screens/blocked-users-screen';
export { ReportQueueScreen } from './screens/report-queue-screen';
