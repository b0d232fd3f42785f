/** Whose site a monitor watches, and its status badge. */
import { getDisplayStatus } from '../../domain/outlook';
import useSentences from '../../hooks/useSentences';
import Badge from '../common/Badge';
import Captioned from '../common/Captioned';

const LOOKS = {
  found: { tone: 'lime', icon: 'checkmark-circle' },
  searching: { tone: 'tinted', icon: 'search' },
  notWatching: { tone: 'warning', icon: 'cloud-upload-outline' },
  paused: { tone: 'muted', icon: 'pause' },
  expired: { tone: 'muted', icon: 'hourglass-outline' },
};

export default function StandingLine({ monitor, today }) {
  const { t } = useSentences();
  const standing = getDisplayStatus(monitor, today);
  return (
    <Captioned caption={t(`authorities.${monitor.authority}.name`)}>
      <Badge {...LOOKS[standing]} label={t(`monitor.standing.${standing}`)} />
    </Captioned>
  );
}
