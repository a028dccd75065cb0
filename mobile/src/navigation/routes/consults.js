import { BookConsultScreen, MoveConsultScreen } from '../../screens/consults/BookConsultScreen';
import { ConsultAccountScreen } from '../../screens/consults/ConsultAccountScreen';
import { ConsultRoomScreen } from '../../screens/consults/ConsultRoomScreen';
import { ConsultPatientSearchScreen, ConsultsScreen } from '../../screens/consults/ConsultsScreen';
import { MyConsultRoomScreen } from '../../screens/consults/MyConsultRoomScreen';
import { MyConsultsScreen } from '../../screens/consults/MyConsultsScreen';

const doctorAccess = { roles: ['doctor'], modules: ['telemedicine'] };

export const consultsRoutes = [
  { name: 'MyConsults', component: MyConsultsScreen, path: 'my-consults', isOpenToNonMembers: true },
  { name: 'MyConsultRoom', component: MyConsultRoomScreen, path: 'my-consults/:consultId', isOpenToNonMembers: true },
  { name: 'Consults', component: ConsultsScreen, path: 'consults', ...doctorAccess },
  { name: 'ConsultPatientSearch', component: ConsultPatientSearchScreen, path: 'consults/new', ...doctorAccess },
  { name: 'ConsultRoom', component: ConsultRoomScreen, path: 'consults/:consultId', ...doctorAccess },
  {
    name: 'MoveConsult',
    component: MoveConsultScreen,
    path: 'consults/:consultId/move',
    isModal: true,
    ...doctorAccess,
  },
  {
    name: 'BookConsult',
    component: BookConsultScreen,
    path: 'patients/:patientId/consults/new',
    isModal: true,
    ...doctorAccess,
  },
  {
    name: 'ConsultAccount',
    component: ConsultAccountScreen,
    path: 'patients/:patientId/consult-account',
    roles: ['doctor', 'clerk'],
    modules: ['telemedicine'],
  },
];
