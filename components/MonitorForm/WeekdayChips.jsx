/** The days of the week. From Any, a tap on Wednesday means only Wednesday. */
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { ALL_WEEKDAYS } from '../../domain/days';
import { toggled } from '../../domain/draft';
import useSentences from '../../hooks/useSentences';
import Chip from '../common/Chip';
import FieldError from '../common/FieldError';
import Grid from '../common/Grid';
import Section from '../common/Section';

export default function WeekdayChips({ draft, errors, onChange }) {
  const { t } = useSentences();
  const isEveryDay = draft.weekdays.length === ALL_WEEKDAYS.length;
  const selectedDays = isEveryDay ? [] : draft.weekdays;
  const selectDays = (days) => onChange({ weekdays: days.length > 0 ? days : ALL_WEEKDAYS });

  return (
    <Section title={t('form.weekdays')}>
      <Grid columnCount={4}>
        <Chip
          role="checkbox"
          style={styles.chip}
          label={t('form.any')}
          spokenLabel={t('form.anyDay')}
          checked={isEveryDay}
          onPress={() => selectDays([])}
        />
        {ALL_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            style={styles.chip}
            label={t(`weekdays.short.${weekday}`)}
            spokenLabel={t(`weekdays.long.${weekday}`)}
            checked={selectedDays.includes(weekday)}
            onPress={() => selectDays(toggled(ALL_WEEKDAYS, selectedDays, weekday))}
          />
        ))}
      </Grid>
      <FieldError error={errors.weekdays} />
    </Section>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: SPACE.xs } });
