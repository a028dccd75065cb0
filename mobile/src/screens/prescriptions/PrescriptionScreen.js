import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChartHeader,
  DetailRow,
  ErrorNotice,
  Footer,
  NotAllowedState,
  QueryScreen,
  ReasonSheet,
  Screen,
  ScrollContent,
  showToast,
  SkeletonRows,
  StaleDataNotice,
  Text,
  View,
} from '../../components';
import { PrescriptionCard, PrescriptionExportButtons } from '../../components/prescriptions';
import { useVisitRecord } from '../../hooks/queries/useChart';
import { useCancelPrescription, usePrescriptionDraft } from '../../hooks/queries/usePrescriptions';
import { useAccess } from '../../hooks/useAccess';
import { formatDateTime } from '../../utils/format';
import { appendRepeatedLines, isInEffect, joinMedicineNames } from '../../utils/prescription';

const CANCEL_REASONS = ['changedTherapy', 'wrongDose', 'wrongPatient'];

/** Reads from the chart, so that it opens offline, but always refetches, because the pharmacy changes the status. */
export function PrescriptionScreen({ route }) {
  const { t } = useTranslation();
  const { patientId, visitId, prescriptionId } = route.params;
  const query = useVisitRecord(patientId, visitId, { staleTime: 0 });
  return (
    <QueryScreen query={query} title={t('prescription.title')}>
      {({ chart, record }) => {
        const prescription = record.prescriptions.find(({ id }) => id === prescriptionId);
        return (
          <Screen>
            <ChartHeader chart={chart} record={record} />
            <StaleDataNotice query={query} />
            {prescription ? (
              <PrescriptionContent record={record} prescription={prescription} onRefresh={query.refetch} />
            ) : (
              <MissingPrescription isLoading={query.isFetching} />
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function MissingPrescription({ isLoading }) {
  return isLoading ? <SkeletonRows /> : <NotAllowedState />;
}

function PrescriptionContent({ record, prescription, onRefresh }) {
  const { t } = useTranslation();
  const isDoctor = useAccess().hasRole('doctor');
  const [isCancelling, setIsCancelling] = useState(false);
  const cancelPrescription = useCancelPrescription(prescription.id);
  const { status, outside, resolvedAt, resolvedByName, reason, reportedAllergy } = prescription;

  async function cancelWithReason(cancelReason) {
    await cancelPrescription.mutateAsync(cancelReason);
    showToast(t('prescription.cancelledToast'));
  }

  return (
    <>
      <ScrollContent gap={12} onRefresh={onRefresh}>
        <Text variant="title" role="heading">
          {t(outside ? 'visitChannel.outsidePrescription' : 'prescription.title')}
        </Text>
        <PrescriptionCard prescription={prescription} />
        <View>
          {reportedAllergy && <DetailRow label={t('pharmacy.reportedAllergy')} value={reportedAllergy} />}
          {resolvedAt && (
            <DetailRow
              label={t(`prescription.status.${status}`)}
              value={[resolvedByName, formatDateTime(resolvedAt)].filter(Boolean).join('\n')}
            />
          )}
          {status === 'cancelled' && <DetailRow label={t('form.reason')} value={reason} />}
        </View>
        {isDoctor && ['submitted', 'returned'].includes(status) && (
          <Button variant="outline" label={t('prescription.cancel')} onPress={() => setIsCancelling(true)} />
        )}
      </ScrollContent>
      {isInEffect(prescription) && (
        <Footer>
          <PrescriptionExportButtons prescriptionId={prescription.id} />
        </Footer>
      )}
      {isDoctor && status === 'returned' && <ReviseFooter record={record} prescription={prescription} />}
      {isCancelling && (
        <ReasonSheet
          title={t('prescription.cancel')}
          subtitle={joinMedicineNames(prescription)}
          suggestions={CANCEL_REASONS.map((key) => t(`prescription.cancelReasons.${key}`))}
          submitLabel={t('prescription.cancel')}
          submitVariant="accent"
          onSubmit={cancelWithReason}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

function ReviseFooter({ record, prescription }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, lines, save } = usePrescriptionDraft(record);
  const openDraft = () =>
    navigation.replace('Prescribe', { patientId: record.visit.patientId, visitId: record.visit.id });
  function startRevision() {
    if (draft?.replacesId === prescription.id) openDraft();
    else
      save.mutate(
        { items: appendRepeatedLines(lines, prescription), replacesId: prescription.id },
        { onSuccess: openDraft },
      );
  }
  return (
    <Footer>
      <ErrorNotice error={save.error} />
      <Button label={t('prescription.revise')} isLoading={save.isPending} onPress={startRevision} />
    </Footer>
  );
}
