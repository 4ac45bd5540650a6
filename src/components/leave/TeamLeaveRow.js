// A team member's leave, as an approver sees it in a list.
import { ListItem, PersonAvatar } from '../ui';
import { LeaveStatusLabel } from './LeaveStatusLabel';
import { formatPeriodWithDays } from './leaveText';

export const TeamLeaveRow = ({ leave, onPress }) => (
  <ListItem
    leading={<PersonAvatar person={leave.employee} />}
    title={leave.employee.fullName}
    subtitle={formatPeriodWithDays(leave)}
    trailing={<LeaveStatusLabel status={leave.status} />}
    onPress={onPress}
  />
);
