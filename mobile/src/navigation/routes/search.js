import { CLINICIANS } from '../../constants/roles';
import { RecordSearchScreen } from '../../screens/chart/RecordSearchScreen';

export const searchRoutes = [
  { name: 'RecordSearch', component: RecordSearchScreen, path: 'patients/:patientId/search', roles: CLINICIANS },
];
