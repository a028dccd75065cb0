import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import { BedsScreen } from '../../screens/admin/BedsScreen';
import { FacilityDetailsScreen } from '../../screens/admin/FacilityDetailsScreen';
import { InviteMemberScreen, MemberScreen } from '../../screens/admin/MemberFormScreens';
import { MembersScreen } from '../../screens/admin/MembersScreen';
import { ModulesScreen } from '../../screens/admin/ModulesScreen';
import { SetupScreen } from '../../screens/admin/SetupScreen';
import { UnitsScreen } from '../../screens/admin/UnitsScreen';

export const adminRoutes = [
  { name: 'Setup', component: SetupScreen, path: 'setup' },
  { name: 'FacilityDetails', component: FacilityDetailsScreen, path: 'setup/details' },
  { name: 'Modules', component: ModulesScreen, path: 'setup/modules' },
  { name: 'Units', component: UnitsScreen, path: 'setup/units' },
  { name: 'Beds', component: BedsScreen, path: 'setup/units/:unitId/beds' },
  { name: 'Members', component: MembersScreen, path: 'users' },
  { name: 'InviteMember', component: InviteMemberScreen, path: 'users/invite', isModal: true },
  { name: 'Member', component: MemberScreen, path: 'users/:userId' },
  { name: 'AuditLog', component: AuditLogScreen, path: 'audit-log' },
].map((route) => ({ ...route, roles: ['admin'] }));
