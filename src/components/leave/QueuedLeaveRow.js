// A request that is still in the outbox, in the Holidays list. It opens the form.
import { useNavigation } from '@react-navigation/native';

import { useCachedLeavePlanner } from '../../hooks/useLeave';
import { countLeaveDays } from '../../rules/leaveDays';
import { getSchedule } from '../../rules/leavePreview';
import { OutboxStatusLabel } from '../outbox/OutboxStatusLabel';
import { LeavePeriodItem } from './LeavePeriodItem';

export const QueuedLeaveRow = ({ item }) => {
  const navigation = useNavigation();
  const planner = useCachedLeavePlanner();
  return (
    <LeavePeriodItem
      period={item.payload}
      days={planner && countLeaveDays({ ...item.payload, ...getSchedule(planner) })}
      status={<OutboxStatusLabel item={item} />}
      onPress={() => navigation.navigate('NewLeaveRequest', { outboxId: item.id })}
    />
  );
};
