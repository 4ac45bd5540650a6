// Fake native views. Drive them with `fireEvent(element, 'change', value)` and the like.
import { View } from 'react-native';

const FakeDatePicker = props => <View testID="date-picker" {...props} />;

const FakePicker = props => (
  <View
    accessible
    role="combobox"
    accessibilityValue={{
      text: props.options.find(option => option.value === props.value)?.label,
    }}
    {...props}
  />
);

const FakeWebView = props => <View testID="web-view" {...props} />;

export const fakeViews = { DatePicker: FakeDatePicker, Picker: FakePicker, WebView: FakeWebView };
