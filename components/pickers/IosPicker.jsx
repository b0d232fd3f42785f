/** iOS's calendar and time wheels. They have no frame or buttons of their own, so they get a sheet. */
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useSentences from '../../hooks/useSentences';
import useTheme from '../../hooks/useTheme';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import { fromNativeValue, toNativeProps } from './pickerValues';

// Both have a 24-hour clock, as the booking sites do.
const PICKER_LOCALES = { en: 'en-GB', nl: 'nl-NL' };

/** @param {import('../../services/platform').PickerProps} props */
export default function IosPicker({ mode, label, value, min, max, onPick, onCancel }) {
  const { t, locale } = useSentences();
  const { colors } = useTheme();
  const [shown, setShown] = useState(value);

  return (
    <Sheet visible title={label} onClose={onCancel}>
      <DateTimePicker
        {...toNativeProps({ mode, value: shown, min, max })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={PICKER_LOCALES[locale]}
        accentColor={colors.tones.filled.fill}
        onValueChange={(event, date) => setShown(fromNativeValue(mode, date))}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onPick(shown)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
