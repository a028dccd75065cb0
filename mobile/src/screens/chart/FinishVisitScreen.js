import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import SirenIcon from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ChartHeader,
  ChoiceField,
  FormScreen,
  Notice,
  QueryScreen,
  requestConfirmation,
  showToast,
  Text,
  View,
} from '../../components';
import { useVisitRecord } from '../../hooks/queries/useChart';
import { useFinishVisit } from '../../hooks/queries/usePatients';
import { useAccess } from '../../hooks/useAccess';
import { useApiForm } from '../../hooks/useApiForm';
import { i18n } from '../../lib/i18n';
import { listDiagnoses } from '../../utils/chart';
import { formatIdentity } from '../../utils/format';
import { requiredChoice } from '../../utils/schemas';
import { OutstandingOrdersNotice } from '../orders/OrderEntries';
import { UnsentPrescriptionNotice } from '../prescriptions/UnsentPrescriptionNotice';

const OUTCOMES = ['home', 'referred', 'leftAgainstAdvice', 'died'];

const schema = z.object({ outcome: requiredChoice });

function confirmDeath(patient) {
  return requestConfirmation({
    title: i18n.t('finishVisit.deathTitle', { name: patient.name }),
    message: `${formatIdentity(patient)}\n\n${i18n.t('finishVisit.irreversible')}`,
    confirmLabel: i18n.t('finishVisit.confirmDeath'),
    isDestructive: true,
  });
}

export function FinishVisitScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patientId, visitId } = route.params;
  const query = useVisitRecord(patientId, visitId);
  const hasBilling = useAccess().hasModule('billing');
  const finishVisit = useFinishVisit(visitId);
  const form = useApiForm({
    schema,
    defaultValues: { outcome: null },
    onSubmit: ({ outcome }) => finishVisit.mutateAsync(outcome),
    onSuccess() {
      showToast(t('finishVisit.done'));
      navigation.replace('VisitRecord', { patientId, visitId });
    },
  });

  async function confirmAndSubmit() {
    const isDeath = form.getValues('outcome') === 'died';
    if (!isDeath || (await confirmDeath(query.data.chart.patient))) await form.submit();
  }

  return (
    <QueryScreen query={query} title={t('finishVisit.title')} isModal>
      {({ chart, record }) => {
        const draft = record.encounters.find(({ status }) => status === 'draft');
        return (
          <FormScreen
            form={{ ...form, submit: confirmAndSubmit }}
            header={<ChartHeader isModal chart={chart} record={record} />}
            submitLabel={t('finishVisit.title')}
            submitVariant="accent"
          >
            <View gap={4}>
              <Text variant="title">{t('finishVisit.title')}</Text>
              <Text color="$textSecondary">
                {t(hasBilling ? 'finishVisit.nextWithBilling' : 'finishVisit.nextWithoutBilling')}
                {record.visit.bed && ` ${t('finishVisit.bedFreed', { bed: record.visit.bed })}`}
              </Text>
              <Text variant="strong">{t('finishVisit.irreversible')}</Text>
            </View>
            {record.alerts.some(({ status }) => status === 'open') && (
              <Notice tone="danger" icon={SirenIcon} message={t('finishVisit.openAlert')} />
            )}
            {draft && (
              <Notice
                tone="caution"
                icon={PencilLineIcon}
                message={t('finishVisit.unsignedDraft')}
                actionLabel={t('common.view')}
                onPress={() => navigation.navigate('EncounterEditor', { patientId, visitId, encounterId: draft.id })}
              />
            )}
            <OutstandingOrdersNotice record={record} />
            <UnsentPrescriptionNotice record={record} />
            {listDiagnoses(record).length === 0 && <Notice tone="caution" message={t('finishVisit.noDiagnosis')} />}
            <ChoiceField
              form={form}
              name="outcome"
              label={t('finishVisit.outcome')}
              options={OUTCOMES.map((value) => ({ value, label: t(`outcome.${value}`) }))}
            />
          </FormScreen>
        );
      }}
    </QueryScreen>
  );
}
