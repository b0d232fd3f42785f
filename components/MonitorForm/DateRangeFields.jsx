/** The first and last day, with quick ranges above them. */
import { StyleSheet } from 'react-native';
import { QUICK_RANGES, laterOf } from '../../domain/ranges';
import useSentences from '../../hooks/useSentences';
import Chip from '../common/Chip';
import PickerField from '../common/PickerField';
import Section from '../common/Section';
import Wrap from '../common/Wrap';

export default function DateRangeFields({ draft, errors, today, Picker, onChange }) {
  const { t } = useSentences();
  const earliest = { dateFrom: today, dateTo: laterOf(draft.dateFrom, today) };

  return (
    <Section title={t('form.dates')}>
      <Wrap role="radiogroup" aria-label={t('form.dates')}>
        {Object.entries(QUICK_RANGES).map(([name, rangeFrom]) => {
          const range = rangeFrom(today);
          return (
            <Chip
              key={name}
              label={t(`form.ranges.${name}`)}
              checked={range.dateFrom === draft.dateFrom && range.dateTo === draft.dateTo}
              onPress={() => onChange(range)}
            />
          );
        })}
      </Wrap>
      <Wrap>
        {Object.entries(earliest).map(([field, min]) => (
          <PickerField
            key={field}
            Picker={Picker}
            mode="date"
            label={t(`form.${field}`)}
            value={draft[field]}
            min={min}
            error={errors[field]}
            onPick={(day) => onChange({ [field]: day })}
            style={styles.field}
          />
        ))}
      </Wrap>
    </Section>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 160 } });
