import { CLINICIANS_AND_CLERKS } from '../../constants/roles';
import { MergeReviewScreen } from '../../screens/registration/MergeReviewScreen';
import { MergeSearchScreen } from '../../screens/registration/MergeSearchScreen';
import { MoveVisitScreen } from '../../screens/registration/MoveVisitScreen';
import { PatientDetailsScreen } from '../../screens/registration/PatientDetailsScreen';
import { EditPatientScreen, NewbornScreen, NewPatientScreen } from '../../screens/registration/PatientFormScreens';
import { RegistrationScreen } from '../../screens/registration/RegistrationScreen';
import { VisitCreateScreen } from '../../screens/registration/VisitCreateScreen';
import { VisitListScreen } from '../../screens/registration/VisitListScreen';

const CLERKS = ['clerk'];
const PATIENT_PATH = 'patients/:patientId';

export const registrationRoutes = [
  { name: 'Registration', component: RegistrationScreen, path: 'registration', roles: CLERKS },
  { name: 'PatientForm', component: NewPatientScreen, path: 'registration/new', roles: CLERKS, isModal: true },
  { name: 'Visits', component: VisitListScreen, path: 'visits', roles: CLERKS },
  {
    name: 'PatientDetails',
    component: PatientDetailsScreen,
    path: `${PATIENT_PATH}/details`,
    roles: CLINICIANS_AND_CLERKS,
  },
  { name: 'EditPatient', component: EditPatientScreen, path: `${PATIENT_PATH}/edit`, roles: CLERKS, isModal: true },
  { name: 'Newborn', component: NewbornScreen, path: `${PATIENT_PATH}/newborn`, roles: CLERKS, isModal: true },
  { name: 'MergeSearch', component: MergeSearchScreen, path: `${PATIENT_PATH}/merge`, roles: CLERKS },
  { name: 'MergeReview', component: MergeReviewScreen, path: `${PATIENT_PATH}/merge/:otherPatientId`, roles: CLERKS },
  { name: 'VisitCreate', component: VisitCreateScreen, path: `${PATIENT_PATH}/new-visit`, roles: CLERKS },
  {
    name: 'MoveVisit',
    component: MoveVisitScreen,
    path: `${PATIENT_PATH}/visits/:visitId/move`,
    roles: CLINICIANS_AND_CLERKS,
    isModal: true,
  },
];
