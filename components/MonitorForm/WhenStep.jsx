/** Step 4: which slots are of use. */
import { findService, maxPersonsOf, showsEarliestOnly } from '../../domain/catalogue';
import useSentences from '../../hooks/useSentences';
import Banner from '../common/Banner';
import DateRangeFields from './DateRangeFields';
import PartySizeField from './PartySizeField';
import TimeWindowFields from './TimeWindowFields';
import WeekdayChips from './WeekdayChips';

export default function WhenStep(fields) {
  const { t } = useSentences();
  const { draft, onChange } = fields;
  const maxPersons = maxPersonsOf(findService(draft.serviceId));

  return (
    <>
      {showsEarliestOnly(draft.authority) && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('form.earliestOnly.title')}
          message={t('form.earliestOnly.message')}
        />
      )}
      <DateRangeFields {...fields} />
      <WeekdayChips {...fields} />
      <TimeWindowFields {...fields} />
      {maxPersons > 1 && (
        <PartySizeField persons={draft.persons} max={maxPersons} onChange={onChange} />
      )}
    </>
  );
}
