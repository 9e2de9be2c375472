import Picker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from './date-time-picker';

/** iOS shows wheels under the field. Android opens a dialog, which closes on a choice. */
export function NativeDateTimePicker({
  mode,
  value,
  latest,
  language,
  onPick,
  onClose,
}: DateTimePickerProps): ReactNode {
  const common = { mode, value, ...(latest && { maximumDate: latest }) };

  return Platform.OS === 'ios' ? (
    <Picker
      {...common}
      display="spinner"
      locale={language}
      onValueChange={(_, picked) => onPick(picked)}
    />
  ) : (
    <Picker
      {...common}
      onDismiss={onClose}
      onValueChange={(_, picked) => {
        onClose();
        onPick(picked);
      }}
    />
  );
}
