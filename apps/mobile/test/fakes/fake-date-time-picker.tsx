import { View } from 'react-native';
import type { DateTimePickerProps } from '@/services/date-time-picker';

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="picker" {...props} />;
}
