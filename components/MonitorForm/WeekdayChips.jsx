/** The days of the week. From Every day, a tap on Wednesday means only Wednesday. */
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
          label={t('monitor.everyDay')}
          checked={isEveryDay}
          onPress={() => choose([])}
        />
        {ALL_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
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
