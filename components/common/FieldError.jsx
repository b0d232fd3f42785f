/** What is wrong with the field above it, given as a sentence key. Draws nothing without one. */
import useSentences from '../../hooks/useSentences';
import Fact from './Fact';

export default function FieldError({ error }) {
  const { t } = useSentences();
  if (!error) return null;
  return (
    <Fact role="alert" aria-live="polite" icon="alert-circle" tone="danger" variant="label">
      {t(error)}
    </Fact>
  );
}
