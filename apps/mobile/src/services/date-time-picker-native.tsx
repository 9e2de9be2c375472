import Picker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from './date-time-picker';

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'ios' ? IosWheels : AndroidDialog;

function IosWheels({
  mode,
  value,
  latest,
  language,
  onPick,
}: DateTimePickerProps): ReactNode {
  return (
    <Picker
      mode={mode}
      value={value}
      {...(latest && { maximumDate: latest })}
      display="spinner"
      locale={language}
      onValueChange={(_, picked) => onPick(picked)}
    />
  );
}

/** Opened once, since the library's component sets the dialog back to `value` at each render. */
function AndroidDialog({
  mode,
  value,
  latest,
  onPick,
  onClose,
}: DateTimePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      ...(latest && { maximumDate: latest }),
      onDismiss: onClose,
      onValueChange(_, picked) {
        onClose();
        onPick(picked);
      },
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
