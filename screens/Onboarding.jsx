/** First launch: what Plekje does, what it does not do, and that it is not the government. */
import Button from '../components/common/Button';
import Header from '../components/common/Header';
import Progress from '../components/common/Progress';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import Panel from '../components/Onboarding/Panel';
import useOnboarding from '../hooks/useOnboarding';
import useSentences from '../hooks/useSentences';

export default function Onboarding() {
  const { t } = useSentences();
  const { panel, progress, promptsNext, isFinishing, onNext, onBack } = useOnboarding();

  return (
    <Screen
      header={<Header title={t('common.appName')} onBack={onBack} />}
      footer={<Button label={t('onboarding.continue')} busy={isFinishing} onPress={onNext} />}
    >
      <ScrollBody>
        <Progress {...progress} />
        <Panel name={panel} promptsNext={promptsNext} />
      </ScrollBody>
    </Screen>
  );
}
