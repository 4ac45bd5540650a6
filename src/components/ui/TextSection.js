// Text that someone wrote, such as a note, in a titled card. Nothing is drawn without text.
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { SectionHeader } from './SectionHeader';

export const TextSection = ({ title, text }) =>
  text ? (
    <View>
      <SectionHeader title={title} />
      <Card>
        <AppText selectable>{text}</AppText>
      </Card>
    </View>
  ) : null;
