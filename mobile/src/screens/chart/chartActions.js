import ArrowRightLeftIcon from 'lucide-react-native/icons/arrow-right-left';
import AtSignIcon from 'lucide-react-native/icons/at-sign';
import ContactIcon from 'lucide-react-native/icons/contact';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import PillIcon from 'lucide-react-native/icons/pill';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { ORDERING_ACCESS } from '../../constants/orders';

/**
 * The chart's "More" menu. Each entry opens `route` with `{ patientId, visitId }`.
 * @type {{ labelKey: string, icon: import('react').ComponentType, route: string, roles?: string[], modules?: string[], needsActiveVisit?: boolean }[]}
 */
export const chartActions = [
  {
    labelKey: 'orders.orderTests',
    icon: FlaskConicalIcon,
    route: 'OrderTests',
    ...ORDERING_ACCESS,
    needsActiveVisit: true,
  },
  { labelKey: 'prescription.write', icon: PillIcon, route: 'Prescribe', roles: ['doctor'], needsActiveVisit: true },
  { labelKey: 'allergies.title', icon: TriangleAlertIcon, route: 'Allergies' },
  { labelKey: 'move.title', icon: ArrowRightLeftIcon, route: 'MoveVisit', needsActiveVisit: true },
  {
    labelKey: 'consults.book.title',
    icon: MessagesSquareIcon,
    route: 'BookConsult',
    roles: ['doctor'],
    modules: ['telemedicine'],
  },
  {
    labelKey: 'consults.account.title',
    icon: AtSignIcon,
    route: 'ConsultAccount',
    roles: ['doctor', 'clerk'],
    modules: ['telemedicine'],
  },
  { labelKey: 'chart.visitRecord', icon: FileTextIcon, route: 'VisitRecord', needsActiveVisit: true },
  { labelKey: 'patient.details', icon: ContactIcon, route: 'PatientDetails' },
  {
    labelKey: 'finishVisit.title',
    icon: DoorOpenIcon,
    route: 'FinishVisit',
    roles: ['doctor'],
    needsActiveVisit: true,
  },
];
