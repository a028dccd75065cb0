import { useNavigation } from '@react-navigation/native';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import SquareIcon from 'lucide-react-native/icons/square';
import SquareCheckIcon from 'lucide-react-native/icons/square-check';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Chip,
  EmptyState,
  Footer,
  FormSheet,
  Header,
  Icon,
  List,
  ListRow,
  PatientHeader,
  QueryView,
  Screen,
  SearchField,
  showToast,
  SwitchField,
  Text,
  TextField,
  View,
} from '../../components';
import { useVisitRecord } from '../../hooks/queries/useChart';
import { useCreateOrders, useOrderableTests } from '../../hooks/queries/useOrders';
import { useApiForm } from '../../hooks/useApiForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { createId } from '../../lib/adapters';
import { formatIdentity, joinDetails } from '../../utils/format';
import { isOpenOrder } from '../../utils/results';
import { buildOptionalText } from '../../utils/schemas';
import { getCatalogueItemType, groupByCategory, searchEntries } from './catalogueItems';
import { ORDER_ICONS } from './chips';
import { ListHeading } from './ListHeading';

const MAX_TEST_COUNT = 30;

const orderSchema = z.object({ urgent: z.boolean(), note: buildOptionalText(1000) });

export function OrderTestsScreen({ route }) {
  const { t } = useTranslation();
  const visitQuery = useVisitRecord(route.params.patientId, route.params.visitId);
  const testsQuery = useOrderableTests();
  const { chart, record } = visitQuery.data ?? {};
  return (
    <Screen>
      {chart ? (
        <PatientHeader isModal patient={chart.patient} visit={record.visit} allergies={chart.allergies} />
      ) : (
        <Header isModal title={t('orders.orderTests')} />
      )}
      <QueryView query={chart ? testsQuery : visitQuery}>
        {(tests) =>
          tests.length > 0 ? (
            <TestSelection tests={tests} patient={chart.patient} record={record} />
          ) : (
            <EmptyState icon={FlaskConicalIcon} title={t('orders.noTestsTitle')} message={t('orders.noTestsMessage')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function TestSelection({ tests, patient, record }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const isSavedRef = useRef(false);
  useDiscardGuard(selectedIds.length > 0, isSavedRef);

  const selectedTests = tests.filter((test) => selectedIds.includes(test.id));
  const isTooMany = selectedTests.length > MAX_TEST_COUNT;
  const openTestIds = record.orders.filter(isOpenOrder).map((order) => order.testId);
  const toggleTest = (id) =>
    setSelectedIds(selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id]);

  return (
    <>
      <View paddingHorizontal="$screen" paddingTop={12}>
        <SearchField placeholder={t('orders.searchTests')} onSearch={setSearchText} />
      </View>
      <List
        items={groupByCategory(searchEntries(tests, searchText), (kind) => t(`orders.kind.${kind}`))}
        getItemType={getCatalogueItemType}
        empty={<EmptyState icon={SearchXIcon} title={t('orders.noMatch')} message={t('orders.noMatchMessage')} />}
        renderItem={(item) =>
          item.heading ? (
            <ListHeading title={item.heading} />
          ) : (
            <TestRow
              test={item}
              isSelected={selectedIds.includes(item.id)}
              isOpen={openTestIds.includes(item.id)}
              onPress={() => toggleTest(item.id)}
            />
          )
        }
      />
      <Footer
        hint={
          isTooMany
            ? t('orders.tooManyTests', { count: MAX_TEST_COUNT })
            : selectedTests.length === 0 && t('orders.chooseTests')
        }
      >
        <Button
          label={
            selectedTests.length > 0 ? t('orders.continue', { count: selectedTests.length }) : t('orders.orderTests')
          }
          disabled={selectedTests.length === 0 || isTooMany}
          onPress={() => setIsConfirming(true)}
        />
      </Footer>
      {isConfirming && (
        <OrderSheet
          tests={selectedTests}
          openTestIds={openTestIds}
          patient={patient}
          visitId={record.visit.id}
          isSavedRef={isSavedRef}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function AlreadyOrderedChip() {
  const { t } = useTranslation();
  return <Chip tone="caution" label={t('orders.alreadyOrdered')} />;
}

function TestRow({ test, isSelected, isOpen, onPress }) {
  return (
    <ListRow
      role="checkbox"
      isSelected={isSelected}
      title={test.name}
      leading={
        <Icon
          icon={isSelected ? SquareCheckIcon : SquareIcon}
          size={24}
          color={isSelected ? '$accent' : '$borderStrong'}
        />
      }
      trailing={isOpen ? <AlreadyOrderedChip /> : <View />}
      onPress={onPress}
    >
      {test.analytes.length > 1 && (
        <Text variant="secondary" numberOfLines={1}>
          {test.analytes.map((analyte) => analyte.name).join(', ')}
        </Text>
      )}
    </ListRow>
  );
}

function OrderSheet({ tests, openTestIds, patient, visitId, isSavedRef, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestId] = useState(createId);
  const createOrders = useCreateOrders();
  const form = useApiForm({
    schema: orderSchema,
    defaultValues: { urgent: false, note: '' },
    onSubmit: (values) =>
      createOrders.mutateAsync({ ...values, id: requestId, visitId, testIds: tests.map((test) => test.id) }),
    onSuccess() {
      isSavedRef.current = true;
      onClose();
      navigation.goBack();
      showToast(t('orders.orderedToast', { count: tests.length }));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('orders.orderTests')}
      subtitle={joinDetails(patient.name, formatIdentity(patient))}
      submitLabel={t('orders.submit', { count: tests.length })}
      onClose={onClose}
    >
      <View>
        {tests.map((test) => (
          <ListRow
            key={test.id}
            icon={ORDER_ICONS[test.orderKind]}
            title={test.name}
            trailing={openTestIds.includes(test.id) && <AlreadyOrderedChip />}
          />
        ))}
      </View>
      <SwitchField form={form} name="urgent" label={t('orders.urgent')} hint={t('orders.urgentHint')} />
      <TextField
        form={form}
        name="note"
        label={t('orders.noteLabel')}
        placeholder={t('orders.notePlaceholder')}
        isOptional
        multiline
      />
    </FormSheet>
  );
}
