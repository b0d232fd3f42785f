/** A banner for each of a monitor's notes: see `notesOf`. */
import { notesOf } from '../../domain/outlook';
import useSentences from '../../hooks/useSentences';
import Banner from '../common/Banner';

const LOOKS = {
  refused: { tone: 'danger', icon: 'alert-circle' },
  unsynced: { tone: 'warning', icon: 'cloud-upload-outline' },
  proEnded: { tone: 'warning', icon: 'pause-circle-outline' },
  degraded: { tone: 'warning', icon: 'warning-outline' },
  hiddenDates: { tone: 'warning', icon: 'eye-off-outline' },
  hiddenTimes: { tone: 'warning', icon: 'eye-off-outline' },
  nearest: { icon: 'calendar-outline' },
  otherTimes: { icon: 'time-outline' },
};

const preventWrapping = (text) => text.replace(/ /g, '\u00a0');

function getNoteText(note, monitor, today, { t, say }) {
  const getTitle = (values) => t(`monitor.notes.${note}`, values);
  switch (note) {
    case 'refused':
      return { title: t('refusal.title'), message: say.refusal(monitor.refusal) };
    case 'unsynced':
      return { title: getTitle(), message: t('monitor.oldSettingsApply') };
    case 'degraded':
      return { title: getTitle(), message: say.locationList(monitor.degradedLocationIds) };
    case 'hiddenDates':
    case 'hiddenTimes':
      return { title: getTitle(), message: t('monitor.earliestOnly') };
    case 'nearest':
      return {
        title: getTitle({ day: preventWrapping(say.day(monitor.nearestOutsideDate, today)) }),
      };
    case 'otherTimes':
      return { title: getTitle({ count: monitor.otherSlotCount }) };
    default:
      return { title: getTitle() };
  }
}

/** `actionsFor` gives the buttons of a note, if it has any. */
export default function MonitorNotes({ monitor, today, actionsFor }) {
  const wording = useSentences();
  return notesOf(monitor, today).map((note) => (
    <Banner
      key={note}
      {...LOOKS[note]}
      {...getNoteText(note, monitor, today, wording)}
      actions={actionsFor?.(note)}
    />
  ));
}
