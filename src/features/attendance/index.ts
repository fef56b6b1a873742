export { AttendancePicker } from './components/attendance-picker';
export { TeamAttendance } from './components/team-attendance';
export { prefetchTeamAttendance, useGoingCounts, useTeamAttendance } from './hooks';
