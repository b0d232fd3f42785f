/** Step 1: IND or one of the cities. */
import { AUTHORITIES } from '../../domain/catalogue';
import useSentences from '../../hooks/useSentences';
import Card from '../common/Card';
import Row from '../common/Row';
import Tick from '../common/Tick';

export default function AuthorityStep({ browsedAuthority, onChooseAuthority }) {
  const { t } = useSentences();
  return (
    <Card list>
      {AUTHORITIES.map((authority) => (
        <Row
          key={authority}
          icon={authority === 'IND' ? 'earth-outline' : 'business-outline'}
          title={t(`authorities.${authority}.name`)}
          details={[t(`authorities.${authority}.kind`)]}
          accessory={authority === browsedAuthority ? <Tick checked round /> : undefined}
          onPress={() => onChooseAuthority(authority)}
        />
      ))}
    </Card>
  );
}
