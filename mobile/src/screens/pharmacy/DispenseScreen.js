import { useNavigation } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  Footer,
  Notice,
  PatientHeader,
  QueryScreen,
  ReasonSheet,
  Row,
  Screen,
  ScrollContent,
  SelectPill,
  showToast,
  StaleDataNotice,
  SwitchRow,
  Text,
  View,
} from '../../components';
import { PrescriptionExportButtons } from '../../components/prescriptions';
import { useDispensePrescription, useDispensing, useReturnPrescription } from '../../hooks/queries/useDispensing';
import { useStockLocations } from '../../hooks/queries/useStock';
import { useNow } from '../../hooks/useNow';
import { vibrateSuccess } from '../../lib/haptics';
import { formatDate, formatDecimal, formatDuration, formatRecentTime, joinDetails } from '../../utils/format';
import { listOpenWarnings } from '../../utils/prescription';
import { DispensingCard } from './DispensingCard';
import { ReportedAllergiesCard } from './ReportedAllergiesCard';

const RETURN_REASONS = ['outOfStock', 'checkDose', 'allergy', 'notCollected'];

export function DispenseScreen({ route }) {
  return <Dispensing key={route.params.prescriptionId} prescriptionId={route.params.prescriptionId} />;
}

function Dispensing({ prescriptionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosenLocationId, setChosenLocationId] = useState();
  const query = useDispensing(prescriptionId, chosenLocationId);
  const dispense = useDispensePrescription(prescriptionId, chosenLocationId);

  return (
    <QueryScreen query={query} title={t('prescription.title')}>
      {(dispensing) => {
        const { detail, locationId, lines } = dispensing;
        const { prescription, patient } = detail;
        const isWaiting = prescription.status === 'submitted';
        return (
          <Screen>
            <PatientHeader patient={patient} allergies={detail.allergies} detail={prescription.prescriberName} />
            <StaleDataNotice query={query} />
            <ScrollContent gap={10} onRefresh={query.refetch}>
              {isWaiting ? (
                <WaitingSummary dispensing={dispensing} onChangeLocation={setChosenLocationId} />
              ) : (
                <ResolutionNotice prescription={prescription} />
              )}
              {prescription.items.map((line, index) => (
                <DispensingCard
                  key={line.id}
                  line={line}
                  allergies={detail.allergies}
                  stock={lines[index]}
                  status={prescription.status}
                  locationId={locationId}
                />
              ))}
              <ReportedAllergiesCard allergies={detail.allergies} />
              {isWaiting && <ReturnButton prescription={prescription} lines={lines} />}
            </ScrollContent>
            {isWaiting ? (
              <DispenseFooter dispensing={dispensing} dispense={dispense} isStale={query.isPlaceholderData} />
            ) : (
              <Footer>
                {prescription.status === 'dispensed' && (
                  <PrescriptionExportButtons prescriptionId={prescriptionId} variant="outline" />
                )}
                <Button label={t('pharmacy.done')} onPress={() => navigation.goBack()} />
              </Footer>
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function WaitingSummary({ dispensing: { detail, locationId }, onChangeLocation }) {
  const { t } = useTranslation();
  const now = useNow();
  const { options } = useStockLocations();
  const { prescription, unitName, weightKg, weighedAt } = detail;
  return (
    <Row justifyContent="space-between">
      <View flex={1}>
        <Text variant="secondaryStrong">
          {t('pharmacy.waitingFor', { duration: formatDuration(now - Date.parse(prescription.writtenAt)) })}
        </Text>
        <Text variant="secondary">{prescription.outside ? t('visitChannel.outsidePrescription') : unitName}</Text>
        {weightKg > 0 && (
          <Text variant="secondary">
            {t('pharmacy.weight', { weight: formatDecimal(weightKg), date: formatDate(weighedAt) })}
          </Text>
        )}
      </View>
      <View maxWidth="45%">
        <SelectPill
          title={t('pharmacy.dispenseFrom')}
          options={options}
          value={locationId}
          onChange={onChangeLocation}
        />
      </View>
    </Row>
  );
}

function ResolutionNotice({ prescription: { status, resolvedByName, resolvedAt, reason } }) {
  const { t } = useTranslation();
  const message = joinDetails(t(`prescription.status.${status}`), resolvedByName, formatRecentTime(resolvedAt), reason);
  return status === 'dispensed' ? (
    <Notice tone="success" icon={CircleCheckIcon} message={message} />
  ) : (
    <Notice tone="danger" message={message} />
  );
}

function ReturnButton({ prescription, lines }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const returnPrescription = useReturnPrescription(prescription.id);
  const action = prescription.outside ? 'decline' : 'return';
  const shortfallReasons = prescription.items.flatMap(({ name, qty }, index) => {
    const { missingQty, availableQty } = lines[index];
    return missingQty > 0 ? [t('pharmacy.shortfallReason', { name, availableQty, qty })] : [];
  });
  async function returnWithReason(reason) {
    await returnPrescription.mutateAsync(reason);
    showToast(t(`pharmacy.${action}.done`, { name: prescription.prescriberName }));
    navigation.goBack();
  }
  return (
    <>
      <Button
        variant="outline"
        icon={Undo2Icon}
        label={t(`pharmacy.${action}.title`)}
        marginTop={6}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonSheet
          title={t(`pharmacy.${action}.title`)}
          subtitle={t(`pharmacy.${action}.hint`, { name: prescription.prescriberName })}
          suggestions={[...shortfallReasons, ...RETURN_REASONS.map((key) => t(`pharmacy.returnReasons.${key}`))]}
          submitLabel={t(`pharmacy.${action}.title`)}
          onSubmit={returnWithReason}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function DispenseFooter({ dispensing: { detail, locationId, lines }, dispense, isStale }) {
  const { t } = useTranslation();
  const [acknowledgedAllergyIds, setAcknowledgedAllergyIds] = useState([]);
  const openAllergyIds = listOpenWarnings(detail.prescription.items).map(({ allergyId }) => allergyId);
  const isAcknowledged = openAllergyIds.every((id) => acknowledgedAllergyIds.includes(id));
  const shortCount = lines.filter(({ missingQty }) => missingQty > 0).length;
  return (
    <Footer hint={shortCount > 0 && t('pharmacy.shortCount', { count: shortCount })}>
      {openAllergyIds.length > 0 && shortCount === 0 && (
        <SwitchRow
          label={t('pharmacy.acknowledge')}
          hint={t('pharmacy.acknowledgeHint')}
          value={isAcknowledged}
          onChange={(isOn) => setAcknowledgedAllergyIds(isOn ? [...new Set(openAllergyIds)] : [])}
        />
      )}
      <ErrorNotice error={dispense.error} />
      <Button
        variant="accent"
        label={t('pharmacy.dispense')}
        disabled={shortCount > 0 || !isAcknowledged || isStale}
        isLoading={dispense.isPending}
        onPress={() => dispense.mutate({ locationId, acknowledgedAllergyIds }, { onSuccess: vibrateSuccess })}
      />
    </Footer>
  );
}
