import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, FormScreen, QueryScreen, Screen, showToast, Text, View } from '../../components';
import { useCareUnits } from '../../hooks/queries/useHome';
import { useMoveVisit, useRegistration } from '../../hooks/queries/useRegistration';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { isVisitActive } from '../../utils/chart';
import { formatLocation } from '../../utils/format';
import { AssignmentFields, buildAssignmentSchema } from './AssignmentFields';
import { describeAssignment } from './assignmentText';
import { DeskHeader } from './DeskHeader';

export function MoveVisitScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patientId, visitId } = route.params;
  return (
    <QueryScreen query={useRegistration(patientId)} title={t('move.title')} isModal>
      {({ patient, visits }) => {
        const visit = visits.find(({ id }) => id === visitId);
        const header = <DeskHeader isModal patient={patient} visit={visit} />;
        return visit && isVisitActive(visit) ? (
          <MoveForm header={header} patient={patient} visit={visit} onMoved={() => navigation.goBack()} />
        ) : (
          <Screen>
            {header}
            <EmptyState icon={DoorOpenIcon} title={t('move.endedTitle')} message={t('move.endedMessage')} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function MoveForm({ header, patient, visit, onMoved }) {
  const { t } = useTranslation();
  const [moveId] = useState(createId);
  const moveVisit = useMoveVisit(visit.id);
  const form = useApiForm({
    schema: buildAssignmentSchema(useCareUnits().careUnits),
    defaultValues: { unitId: visit.unitId, bedId: visit.bedId ?? null, doctorId: visit.doctorId ?? null },
    onSubmit: (values) => moveVisit.mutateAsync({ id: moveId, ...values }),
    onSuccess(movedVisit) {
      showToast(t('move.done', { name: patient.name, location: formatLocation(movedVisit) }));
      onMoved();
    },
  });
  return (
    <FormScreen form={form} header={header} submitLabel={t('move.save')}>
      <View gap={2}>
        <Text variant="heading" role="heading">
          {t('move.title')}
        </Text>
        <Text variant="secondary">{t('move.current', { assignment: describeAssignment(visit) })}</Text>
      </View>
      <AssignmentFields form={form} currentBedId={visit.bedId} />
    </FormScreen>
  );
}
