/** A date or a time, which opens the platform's `Picker` when tapped. A null `Picker` hides it. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { laterOf } from '../../domain/ranges';
import useSentences from '../../hooks/useSentences';
import useTheme from '../../hooks/useTheme';
import FieldError from './FieldError';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function PickerField({ Picker, mode, label, value, min, error, onPick, style }) {
  const { say } = useSentences();
  const { surface } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const shown = mode === 'date' ? say.fullDay(value) : value;

  function pick(picked) {
    setIsOpen(false);
    onPick(picked);
  }

  return (
    <View style={style}>
      <View style={styles.stack}>
        <Touchable
          label={`${label}: ${shown}`}
          onPress={() => setIsOpen(true)}
          style={[styles.field, error ? surface.danger : surface.plain]}
        >
          <View style={styles.label}>
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Icon name="chevron-down" size="sm" tone="muted" />
          </View>
          <Text variant="strong">{shown}</Text>
        </Touchable>
        <FieldError error={error} />
      </View>
      {isOpen && Picker && (
        <Picker
          mode={mode}
          label={label}
          value={min ? laterOf(value, min) : value}
          min={min}
          onPick={pick}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  field: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
  },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
