import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ORDERING_ACCESS } from '../../constants/orders';
import { useAccess } from '../../hooks/useAccess';
import { isVisitActive } from '../../utils/chart';

/** Returns the `label` and `onPress` of "Order tests", or null if the member cannot order in `visit`. */
export function useOrderTestsAction(visit) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAllowed } = useAccess();
  if (!visit || !isVisitActive(visit) || !isAllowed(ORDERING_ACCESS)) return null;
  return {
    label: t('orders.orderTests'),
    onPress: () => navigation.navigate('OrderTests', { patientId: visit.patientId, visitId: visit.id }),
  };
}
