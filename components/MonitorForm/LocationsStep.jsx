/** Step 3: one location, several, or all that offer the service. */
import { findLocation, findService } from '../../domain/catalogue';
import { toggled } from '../../domain/draft';
import useSentences from '../../hooks/useSentences';
import Card from '../common/Card';
import ChoiceRow from '../common/ChoiceRow';
import Fact from '../common/Fact';

export default function LocationsStep({ draft, onChange }) {
  const { t, say, locale } = useSentences();
  const { locationIds: offered, note } = findService(draft.serviceId);
  const hasAll = draft.locationIds.length === offered.length;

  return (
    <>
      {note && (
        <Fact icon="information-circle-outline" tone="muted">
          {note[locale]}
        </Fact>
      )}
      {offered.length > 1 && (
        <Card list>
          <ChoiceRow
            role="checkbox"
            title={t('form.allLocations')}
            checked={hasAll}
            onPress={() => onChange({ locationIds: hasAll ? [] : offered })}
          />
        </Card>
      )}
      <Card list>
        {offered.map((id) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={say.location(id)}
            details={[findLocation(id).note?.[locale]]}
            checked={draft.locationIds.includes(id)}
            onPress={() => onChange({ locationIds: toggled(offered, draft.locationIds, id) })}
          />
        ))}
      </Card>
    </>
  );
}
