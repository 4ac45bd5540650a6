// The line under a field: its error, which is announced, or else its hint.
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export const FieldMessage = ({ error, hint, style }) => {
  useAnnouncement(error);
  if (error) {
    return (
      <AppText role="alert" variant="status" color="danger" style={style}>
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="caption" color="caption" style={style}>
      {hint}
    </AppText>
  ) : null;
};
