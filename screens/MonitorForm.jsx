/** New and Edit monitor, in four steps. */
import Button from '../components/common/Button';
import ConfirmSheet from '../components/common/ConfirmSheet';
import FieldError from '../components/common/FieldError';
import Header from '../components/common/Header';
import Progress from '../components/common/Progress';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import Text from '../components/common/Text';
import AuthorityStep from '../components/MonitorForm/AuthorityStep';
import LocationsStep from '../components/MonitorForm/LocationsStep';
import Recap from '../components/MonitorForm/Recap';
import ServiceStep from '../components/MonitorForm/ServiceStep';
import WhenStep from '../components/MonitorForm/WhenStep';
import useMonitorForm from '../hooks/useMonitorForm';
import useSentences from '../hooks/useSentences';

const STEP_VIEWS = {
  authority: AuthorityStep,
  service: ServiceStep,
  locations: LocationsStep,
  when: WhenStep,
};

export default function MonitorForm() {
  const { t } = useSentences();
  const form = useMonitorForm();
  const Step = STEP_VIEWS[form.step];
  const isLast = form.step === 'when';
  const title = t(form.isEditing ? 'form.editTitle' : 'monitors.add');
  const onward = isLast
    ? { label: t('form.save'), onPress: form.saveDraft }
    : { label: t('form.next'), onPress: form.next };

  return (
    <Screen
      header={<Header title={title} onBack={form.onBack} onClose={form.onClose} />}
      footer={
        form.hasAnswer && (
          <>
            <FieldError error={form.locationsError} />
            <Button {...onward} />
          </>
        )
      }
    >
      <ScrollBody key={form.step}>
        <Progress {...form.progress} />
        {isLast && <Recap {...form.fields} />}
        <Text role="heading" aria-level={2} variant="title">
          {t(`form.questions.${form.step}`)}
        </Text>
        <Step {...form.fields} />
      </ScrollBody>
      <ConfirmSheet topic="form.discard" {...form.discardSheet} />
    </Screen>
  );
}
