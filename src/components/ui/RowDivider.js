// The line between two rows. It starts at the row's text, so `inset` names what precedes the text.
import { Divider } from 'react-native-paper';

const INSETS = { none: 0, text: 16, icon: 50, tile: 68 };

export const RowDivider = ({ inset = 'text' }) => (
  <Divider bold style={{ marginLeft: INSETS[inset] }} />
);
