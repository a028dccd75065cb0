import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FormScreen, Notice, PatientHeader, QueryScreen, showToast, Text } from '../../components';
import { useCareUnits } from '../../hooks/queries/useHome';
import { useCreateVisit } from '../../hooks/queries/usePatients';
import { useRegistration } from '../../hooks/queries/useRegistration';
import { useAccess } from '../../hooks/useAccess';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { isVisitActive } from '../../utils/chart';
import { formatLocation, formatRecentTime } from '../../utils/format';
import { requiredChoice } from '../../utils/schemas';
import { VisitFormEligibility } from '../insurance/EligibilityCheck';
import { AssignmentFields, buildAssignmentSchema } from './AssignmentFields';

export function VisitCreateScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useRegistration(route.params.patientId)} title={t('registration.newVisit')}>
      {({ patient, visits }) => <VisitForm patient={patient} visits={visits} navigation={navigation} />}
    </QueryScreen>
  );
}

/** Returns the only unit there is to choose, or the only emergency unit for an unidentified patient, or null. */
function getDefaultUnitId(careUnits, patient) {
  const candidates = patient.unidentified ? careUnits.filter(({ kind }) => kind === 'emergency') : careUnits;
  return candidates.length === 1 ? candidates[0].id : null;
}

function VisitForm({ patient, visits, navigation }) {
  const { t } = useTranslation();
  const [visitId] = useState(createId);
  const { careUnits } = useCareUnits();
  const payers = useAccess().hasModule('insurance') ? ['general', 'insurance'] : ['general'];
  const defaultPayer = payers.includes(visits[0]?.payer) ? visits[0].payer : 'general';
  const createVisit = useCreateVisit();
  const form = useApiForm({
    schema: buildAssignmentSchema(careUnits, { payer: requiredChoice }),
    defaultValues: { unitId: getDefaultUnitId(careUnits, patient), doctorId: null, bedId: null, payer: defaultPayer },
    onSubmit: (values) => createVisit.mutateAsync({ id: visitId, patientId: patient.id, ...values }),
    onSuccess(visit) {
      showToast(t('registration.visitOpened', { name: patient.name, location: formatLocation(visit) }));
      navigation.popToTop();
    },
  });
  const unitId = useWatch({ control: form.control, name: 'unitId' });
  const openVisit = visits.find((visit) => isVisitActive(visit) && visit.unitId === unitId && visit.id !== visitId);

  return (
    <FormScreen
      form={form}
      header={<PatientHeader patient={patient} />}
      submitLabel={t(openVisit ? 'registration.openSecondVisit' : 'registration.openVisit')}
    >
      <Text variant="heading" role="heading">
        {t('registration.newVisit')}
      </Text>
      {payers.length > 1 && (
        <ChoiceField
          form={form}
          name="payer"
          label={t('registration.payer')}
          options={payers.map((value) => ({ value, label: t(`payer.${value}`) }))}
        />
      )}
      <VisitFormEligibility form={form} patient={patient} />
      <AssignmentFields form={form}>
        {openVisit && (
          <Notice
            tone="caution"
            message={t('registration.alreadyOpen', {
              location: formatLocation(openVisit),
              time: formatRecentTime(openVisit.openedAt),
            })}
            actionLabel={t('common.view')}
            onPress={() => navigation.push('PatientDetails', { patientId: patient.id })}
          />
        )}
      </AssignmentFields>
    </FormScreen>
  );
}
