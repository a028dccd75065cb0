import { CLINICIANS_AND_CLERKS } from '../../constants/roles';
import { PatientDetailsScreen } from '../../screens/registration/PatientDetailsScreen';
import { PatientFormScreen } from '../../screens/registration/PatientFormScreen';
import { RegistrationScreen } from '../../screens/registration/RegistrationScreen';
import { VisitCreateScreen } from '../../screens/registration/VisitCreateScreen';

export const registrationRoutes = [
  { name: 'Registration', component: RegistrationScreen, path: 'registration', roles: ['clerk'] },
  { name: 'PatientForm', component: PatientFormScreen, path: 'registration/new', roles: ['clerk'], isModal: true },
  {
    name: 'PatientDetails',
    component: PatientDetailsScreen,
    path: 'patients/:patientId/details',
    roles: CLINICIANS_AND_CLERKS,
  },
  { name: 'VisitCreate', component: VisitCreateScreen, path: 'patients/:patientId/new-visit', roles: ['clerk'] },
];
