/** Step 4: which slots are of use, under a recap that leads back to the earlier steps. */
import { findService, maxPersonsOf, showsEarliestOnly } from '../../domain/catalogue';
import useSentences from '../../hooks/useSentences';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Row from '../common/Row';
import DateRangeFields from './DateRangeFields';
import PartySizeField from './PartySizeField';
import TimeWindowFields from './TimeWindowFields';
import WeekdayChips from './WeekdayChips';

export default function WhenStep(fields) {
  const { t, say } = useSentences();
  const { draft, onChange, onGoTo } = fields;
  const maxPersons = maxPersonsOf(findService(draft.serviceId));

  return (
    <>
      <Card list>
        <Row
          icon="document-text-outline"
          title={say.service(draft.serviceId)}
          details={[t(`authorities.${draft.authority}.name`)]}
          onPress={() => onGoTo('authority')}
        />
        <Row
          icon="location-outline"
          title={say.locations(draft.locationIds)}
          onPress={() => onGoTo('locations')}
        />
      </Card>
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
