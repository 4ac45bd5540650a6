// One free-text answer, with its author in a named survey.
import { View } from 'react-native';

import { AppText } from '../ui';

export const TextAnswer = ({ answer: { text, fullName }, numberOfLines, style }) => (
  <View style={style}>
    <AppText numberOfLines={numberOfLines}>{text}</AppText>
    {fullName && (
      <AppText variant="secondary" color="textSecondary">
        {fullName}
      </AppText>
    )}
  </View>
);
