/** Alerts, plan, language, data, and who Plekje is not. */
import ConfirmSheet from '../components/common/ConfirmSheet';
import Header from '../components/common/Header';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import Section from '../components/common/Section';
import Text from '../components/common/Text';
import AlertsSection from '../components/Settings/AlertsSection';
import DataSection from '../components/Settings/DataSection';
import LanguageSection from '../components/Settings/LanguageSection';
import PlanSection from '../components/Settings/PlanSection';
import useSentences from '../hooks/useSentences';
import useSettings from '../hooks/useSettings';

export default function Settings() {
  const { t } = useSentences();
  const settings = useSettings();

  return (
    <Screen header={<Header title={t('settings.title')} onBack={settings.back} />}>
      <ScrollBody>
        <AlertsSection notifications={settings.notifications} testAlert={settings.testAlert} />
        <PlanSection {...settings.subscription} />
        <LanguageSection language={settings.language} onChoose={settings.chooseLanguage} />
        <DataSection onDelete={settings.askToDelete} />
        <Section title={t('settings.about')}>
          <Text tone="muted">{t('onboarding.independent.message')}</Text>
          <Text tone="muted">{t('onboarding.neverBooks.message')}</Text>
        </Section>
      </ScrollBody>
      <ConfirmSheet topic="settings.delete" {...settings.deleteSheet} />
    </Screen>
  );
}
