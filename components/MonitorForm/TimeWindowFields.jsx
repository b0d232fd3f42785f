/** The optional time of day, with a line that spells out which slots it lets through. */
import { StyleSheet } from 'react-native';
import { WINDOWS, windowNameOf } from '../../domain/ranges';
import useSentences from '../../hooks/useSentences';
import Chip from '../common/Chip';
import PickerField from '../common/PickerField';
import Section from '../common/Section';
import Text from '../common/Text';
import Wrap from '../common/Wrap';

export default function TimeWindowFields({ draft, errors, Picker, onChange }) {
  const { t, say } = useSentences();
  const { timeFrom, timeTo } = draft;
  const chosen = windowNameOf(draft);
  const meaning = timeFrom > timeTo ? 'form.outsideMeaning' : 'form.betweenMeaning';

  return (
    <Section title={t('form.timeOfDay')}>
      <Wrap role="radiogroup" aria-label={t('form.timeOfDay')}>
        {Object.entries(WINDOWS).map(([name, window]) => (
          <Chip
            key={name}
            label={t(`form.windows.${name}`)}
            checked={name === chosen}
            onPress={() => name !== chosen && onChange(window)}
          />
        ))}
      </Wrap>
      {chosen !== 'anyTime' && (
        <Wrap>
          {['timeFrom', 'timeTo'].map((field) => (
            <PickerField
              key={field}
              Picker={Picker}
              mode="time"
              label={t(`form.${field}`)}
              value={draft[field]}
              error={errors[field]}
              onPick={(time) => onChange({ [field]: time })}
              style={styles.field}
            />
          ))}
        </Wrap>
      )}
      {timeFrom !== timeTo && (
        <Text variant="small" tone="muted">
          {t(meaning, { timeFrom, timeTo: timeTo + say.zone })}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 120 } });
