import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Section, Text, TextButton, View } from '../../components';
import { formatDate, joinDetails } from '../../utils/format';
import { getOrderTime, isFlaggedValue, isNewOrder, isOpenOrder, summarizeOrder } from '../../utils/results';
import { TimelineEntry } from '../chart/TimelineEntry';
import { ORDER_ICONS } from './chips';
import { useOrderTestsAction } from './useOrderTestsAction';

const COLLAPSED_ORDER_COUNT = 6;

/** A visit's orders, newest first. A long stay shows its latest until it is expanded. */
export function OrderEntries({ record: { visit, orders } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [expandedVisitId, setExpandedVisitId] = useState(null);
  const isCut = expandedVisitId !== visit.id && orders.length > COLLAPSED_ORDER_COUNT;
  return (
    <>
      {(isCut ? orders.slice(0, COLLAPSED_ORDER_COUNT) : orders).map((order) => {
        const { title, content } = summarizeOrder(order);
        return (
          <TimelineEntry
            key={order.id}
            icon={ORDER_ICONS[order.kind]}
            iconColor={order.status === 'rejected' || order.result?.values.some(isFlaggedValue) ? '$danger' : undefined}
            title={title}
            detail={joinDetails(visit.unitKind === 'inpatient' && formatDate(getOrderTime(order), 'd MMM'), content)}
            onPress={() => navigation.push('OrderDetail', { patientId: visit.patientId, orderId: order.id })}
          />
        );
      })}
      {isCut && (
        <TextButton
          label={t('orders.showAll', { count: orders.length })}
          alignSelf="flex-start"
          marginLeft={28}
          marginVertical={10}
          onPress={() => setExpandedVisitId(visit.id)}
        />
      )}
    </>
  );
}

/** The encounter editor's list of the visit's orders, with "Order tests". */
export function VisitOrdersSection({ record }) {
  const { t } = useTranslation();
  const orderAction = useOrderTestsAction(record.visit);
  if (!orderAction && record.orders.length === 0) return null;
  return (
    <Section title={t('orders.ofThisVisit')}>
      <View>
        {record.orders.length > 0 ? (
          <OrderEntries record={record} />
        ) : (
          <Text variant="secondary">{t('orders.noneInVisit')}</Text>
        )}
      </View>
      {orderAction && <Button variant="outline" icon={PlusIcon} {...orderAction} />}
    </Section>
  );
}

/** Names the visit's tests that are open or not yet reviewed, before the patient leaves. */
export function OutstandingOrdersNotice({ record }) {
  const { t } = useTranslation();
  const tests = record.orders.filter((order) => isOpenOrder(order) || isNewOrder(order)).map((order) => order.test);
  if (tests.length === 0) return null;
  return (
    <Notice
      tone="caution"
      icon={ORDER_ICONS.lab}
      message={t('orders.outstanding', { tests: [...new Set(tests)].join(', ') })}
    />
  );
}
