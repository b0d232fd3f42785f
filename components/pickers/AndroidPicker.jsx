/** Android's date and time dialogs. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { fromNativeValue, toNativeProps } from './pickerValues';

/** @param {import('../../services/platform').PickerProps} props */
export default function AndroidPicker({ mode, value, min, max, onPick, onCancel }) {
  const pickDate = useEffectEvent((date) => onPick(fromNativeValue(mode, date)));
  const cancelPicker = useEffectEvent(() => onCancel());

  // The library's component opens again on each new callback, which would undo a half-made choice.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...toNativeProps({ mode, value, min, max }),
      display: mode === 'date' ? 'default' : 'spinner',
      is24Hour: true,
      onValueChange: (event, date) => pickDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, min, max]);

  return null;
}
