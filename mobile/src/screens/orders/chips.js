import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import ScanIcon from 'lucide-react-native/icons/scan';
import ZapIcon from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import { formatFlag, getValueTone, isFlaggedValue, isNewOrder } from '../../utils/results';

export const ORDER_ICONS = { lab: FlaskConicalIcon, radiology: ScanIcon };

const STATUS_TONES = {
  ordered: 'info',
  inProgress: 'caution',
  resulted: 'success',
  cancelled: 'neutral',
  rejected: 'danger',
};

/** Renders nothing for a value that is in range or has no range. */
export function FlagChip({ value }) {
  return isFlaggedValue(value) ? <Chip tone={getValueTone(value)} label={formatFlag(value)} /> : null;
}

export function OrderStatusChip({ order }) {
  const { t } = useTranslation();
  return <Chip tone={STATUS_TONES[order.status]} label={t(`orders.status.${order.status}`)} />;
}

export function UrgentChip({ order }) {
  const { t } = useTranslation();
  return order.urgent ? <Chip tone="danger" icon={ZapIcon} label={t('orders.urgent')} /> : null;
}

/** Renders while any of `orders` awaits a doctor's review. */
export function NewChip({ orders }) {
  const { t } = useTranslation();
  return orders.some(isNewOrder) ? <Chip tone="warning" label={t('results.new')} /> : null;
}
