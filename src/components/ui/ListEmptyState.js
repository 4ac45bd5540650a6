// An empty list: its module's `icon`, one hint and one `action` (`{ label, icon?, onPress }`).
import { EmptyIllustration } from './EmptyIllustration';
import { StateMessage } from './StateMessage';

export const ListEmptyState = ({ icon, badgeIcon = 'plus', ...stateProps }) => (
  <StateMessage
    illustration={<EmptyIllustration icon={icon} badgeIcon={badgeIcon} />}
    {...stateProps}
  />
);
