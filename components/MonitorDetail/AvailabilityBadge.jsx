/** Whether a slot is open, gone, or not known to be either. */
import useSentences from '../../hooks/useSentences';
import Badge from '../common/Badge';

const LOOKS = {
  open: { tone: 'lime', icon: 'checkmark-circle' },
  gone: { tone: 'muted', icon: 'close' },
  unchecked: { tone: 'muted', icon: 'help' },
};

export default function AvailabilityBadge({ availability, ...look }) {
  const { t } = useSentences();
  return (
    <Badge {...LOOKS[availability]} {...look} label={t(`detail.availability.${availability}`)} />
  );
}
