/** The service and locations so far, each leading back to where it was chosen. */
import useSentences from '../../hooks/useSentences';
import Card from '../common/Card';
import Row from '../common/Row';

export default function Recap({ draft, onGoTo }) {
  const { t, say } = useSentences();
  return (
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
  );
}
