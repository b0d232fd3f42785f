/** The language of screens and alerts. Each is named in itself, so that it can always be found. */
import { LOCALES, translate } from '../../domain/sentences';
import useSentences from '../../hooks/useSentences';
import Card from '../common/Card';
import ChoiceRow from '../common/ChoiceRow';
import Section from '../common/Section';

export default function LanguageSection({ language, onChoose }) {
  const { t } = useSentences();
  return (
    <Section title={t('settings.language')}>
      <Card list role="radiogroup" aria-label={t('settings.language')}>
        {[null, ...LOCALES].map((locale) => (
          <ChoiceRow
            key={locale ?? 'phone'}
            role="radio"
            title={
              locale ? translate(locale, 'settings.languageName') : t('settings.phoneLanguage')
            }
            checked={locale === language}
            onPress={() => onChoose(locale)}
          />
        ))}
      </Card>
    </Section>
  );
}
