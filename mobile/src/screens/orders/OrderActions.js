import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Footer, ReasonSheet, Row, showToast } from '../../components';
import { useCancelOrder, useRejectOrder, useReviewResults, useStartOrder } from '../../hooks/queries/useOrders';
import { useAccess } from '../../hooks/useAccess';
import { joinDetails } from '../../utils/format';
import { isNewOrder, isOpenOrder } from '../../utils/results';

const REASON_KEYS = {
  cancel: ['notNeeded', 'orderedTwice', 'wrongPatient'],
  lab: ['haemolysed', 'clotted', 'tooLittle', 'unlabelled'],
  radiology: ['notPrepared', 'refused', 'equipmentDown'],
};

/** The footer of an order, with the actions that the member's roles and the order's status allow. */
export function OrderActions({ record: { order, patient } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasRole } = useAccess();
  const [stopAction, setStopAction] = useState(null);
  const start = useStartOrder(order.id);
  const review = useReviewResults();
  const stopMutations = { cancel: useCancelOrder(order.id), reject: useRejectOrder(order.id) };

  const [isDoctor, isLabStaff, isOpen] = [hasRole('doctor'), hasRole('labStaff'), isOpenOrder(order)];
  const openResultEntry = () => navigation.navigate('ResultEntry', { orderId: order.id });
  const markReviewed = () => review.mutate([order], { onSuccess: () => showToast(t('results.reviewedToast')) });

  const secondaryActions = [
    isDoctor && isOpen && { label: t('orders.cancel.action'), onPress: () => setStopAction('cancel') },
    isLabStaff && isOpen && { label: t('orders.reject.action'), onPress: () => setStopAction('reject') },
    isLabStaff &&
      order.status === 'ordered' && {
        label: t(`orders.start.${order.kind}`),
        isLoading: start.isPending,
        onPress: () => start.mutate(),
      },
    isLabStaff && order.result && { label: t('results.correct'), icon: PencilLineIcon, onPress: openResultEntry },
  ].filter(Boolean);
  const primaryActions = [
    isLabStaff && isOpen && { label: t('results.enter'), icon: PencilLineIcon, onPress: openResultEntry },
    isDoctor &&
      isNewOrder(order) && {
        label: t('results.markReviewed'),
        icon: CheckIcon,
        isLoading: review.isPending,
        onPress: markReviewed,
      },
  ].filter(Boolean);

  return (
    <>
      {secondaryActions.length + primaryActions.length > 0 && (
        <Footer>
          <ErrorNotice error={start.error ?? review.error} />
          {secondaryActions.length > 0 && (
            <Row alignItems="stretch">
              {secondaryActions.map((action) => (
                <Button key={action.label} variant="outline" flex={1} {...action} />
              ))}
            </Row>
          )}
          {primaryActions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </Footer>
      )}
      {stopAction && (
        <ReasonSheet
          title={t(`orders.${stopAction}.title`)}
          subtitle={joinDetails(order.test, patient.name)}
          suggestions={REASON_KEYS[stopAction === 'cancel' ? 'cancel' : order.kind].map((key) =>
            t(`orders.reasons.${key}`),
          )}
          submitLabel={t(`orders.${stopAction}.confirm`)}
          submitVariant="accent"
          onSubmit={stopMutations[stopAction].mutateAsync}
          onClose={() => setStopAction(null)}
        />
      )}
    </>
  );
}
