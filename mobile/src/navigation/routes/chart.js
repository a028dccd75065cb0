import { CLINICIANS, CLINICIANS_AND_CLERKS, MONITORED_UNIT_KINDS } from '../../constants/roles';
import { AllergiesScreen } from '../../screens/chart/AllergiesScreen';
import { ChartScreen } from '../../screens/chart/ChartScreen';
import { FinishVisitScreen } from '../../screens/chart/FinishVisitScreen';
import { VisitRecordScreen } from '../../screens/chart/VisitRecordScreen';
import { DraftsScreen } from '../../screens/encounter/DraftsScreen';
import { EncounterEditorScreen } from '../../screens/encounter/EncounterEditorScreen';
import { NoteScreen } from '../../screens/encounter/NoteScreen';
import { AlertsScreen } from '../../screens/home/AlertsScreen';
import { PatientListScreen } from '../../screens/patients/PatientListScreen';
import { PatientSearchScreen } from '../../screens/patients/PatientSearchScreen';
import { RecordVitalsScreen } from '../../screens/vitals/RecordVitalsScreen';
import { VisitVitalsScreen } from '../../screens/vitals/VisitVitalsScreen';
import { VitalsRoundScreen } from '../../screens/vitals/VitalsRoundScreen';

const VISIT_PATH = 'patients/:patientId/visits/:visitId';

export const chartRoutes = [
  { name: 'Patients', component: PatientListScreen, path: 'patients', roles: CLINICIANS_AND_CLERKS },
  { name: 'PatientSearch', component: PatientSearchScreen, path: 'search', roles: CLINICIANS },
  { name: 'Alerts', component: AlertsScreen, path: 'alerts', roles: CLINICIANS },
  { name: 'Chart', component: ChartScreen, path: 'patients/:patientId', roles: CLINICIANS_AND_CLERKS },
  { name: 'Allergies', component: AllergiesScreen, path: 'patients/:patientId/allergies', roles: CLINICIANS },
  { name: 'VisitRecord', component: VisitRecordScreen, path: VISIT_PATH, roles: CLINICIANS },
  { name: 'Drafts', component: DraftsScreen, path: 'drafts', roles: CLINICIANS },
  { name: 'EncounterEditor', component: EncounterEditorScreen, path: `${VISIT_PATH}/editor`, roles: CLINICIANS },
  { name: 'Note', component: NoteScreen, path: `${VISIT_PATH}/notes/:encounterId`, roles: CLINICIANS },
  { name: 'VisitVitals', component: VisitVitalsScreen, path: `${VISIT_PATH}/vitals`, roles: CLINICIANS },
  { name: 'FinishVisit', component: FinishVisitScreen, path: `${VISIT_PATH}/finish`, roles: ['doctor'], isModal: true },
  {
    name: 'VitalsRound',
    component: VitalsRoundScreen,
    path: 'round',
    roles: CLINICIANS,
    modules: MONITORED_UNIT_KINDS,
  },
  {
    name: 'RecordVitals',
    component: RecordVitalsScreen,
    path: `${VISIT_PATH}/vitals/new`,
    roles: CLINICIANS,
    isModal: true,
  },
];
