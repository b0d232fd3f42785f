/** The days of the week. From Any, a tap on Wednesday means only Wednesday. */
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { ALL_WEEKDAYS } from '../../domain/days';
import { toggled } from '../../domain/draft';
import useSentences from '../../hooks/useSentences';
import Chip from '../common/Chip';
import FieldError from '../common/FieldError';
import Section from '../common/Section';
import Wrap from '../common/Wrap';

export default function WeekdayChips({ draft, errors, onChange }) {
  const { t } = useSentences();
  const isEveryDay = draft.weekdays.length === ALL_WEEKDAYS.length;
  const singledOut = isEveryDay ? [] : draft.weekdays;
  const choose = (days) => onChange({ weekdays: days.length > 0 ? days : ALL_WEEKDAYS });

  return (
    <Section title={t('form.weekdays')}>
      <Wrap>
        <Chip
          role="checkbox"
          style={styles.cell}
          label={t('form.any')}
          spokenLabel={t('form.anyDay')}
          checked={isEveryDay}
          onPress={() => choose([])}
        />
        {ALL_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            style={styles.cell}
            label={t(`weekdays.short.${weekday}`)}
            spokenLabel={t(`weekdays.long.${weekday}`)}
            checked={singledOut.includes(weekday)}
            onPress={() => choose(toggled(ALL_WEEKDAYS, singledOut, weekday))}
          />
        ))}
      </Wrap>
      <FieldError error={errors.weekdays} />
    </Section>
  );
}

// Four to a row at one width, so that ticking a day does not move the next from under the thumb.
const styles = StyleSheet.create({ cell: { minWidth: '22.5%', paddingHorizontal: SPACE.xs } });
