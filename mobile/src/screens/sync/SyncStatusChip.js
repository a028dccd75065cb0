import CheckIcon from 'lucide-react-native/icons/check';
import ClockIcon from 'lucide-react-native/icons/clock';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';

const STYLES = {
  failed: { tone: 'danger', icon: XIcon },
  queued: { tone: 'caution', icon: ClockIcon },
  sent: { tone: 'success', icon: CheckIcon },
};

export function SyncStatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip {...STYLES[status]} label={t(`sync.statuses.${status}`)} />;
}
