/** Step 2: the service, from a list that can be searched. */
import useSentences from '../../hooks/useSentences';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Row from '../common/Row';
import Tick from '../common/Tick';
import SearchField from './SearchField';

export default function ServiceStep({ draft, search, onChooseService }) {
  const { t, say, locale } = useSentences();
  return (
    <>
      <SearchField value={search.text} onChange={search.type} />
      {search.results.length === 0 ? (
        <Banner icon="search" title={t('form.noServices')} message={t('form.noServicesHint')} />
      ) : (
        <Card list>
          {search.results.map(({ id, localName, note }) => (
            <Row
              key={id}
              title={say.service(id)}
              details={[localName !== say.service(id) && localName, note?.[locale]]}
              accessory={id === draft.serviceId ? <Tick checked round /> : undefined}
              onPress={() => onChooseService(id)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
