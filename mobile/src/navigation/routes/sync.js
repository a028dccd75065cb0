import { NationalSettingsScreen } from '../../screens/sync/NationalSettingsScreen';
import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';

export const syncRoutes = [
  {
    name: 'SyncStatus',
    component: SyncStatusScreen,
    path: 'sync',
    roles: ['admin', 'clerk'],
    modules: ['nationalSync', 'insurance'],
  },
  {
    name: 'NationalSettings',
    component: NationalSettingsScreen,
    path: 'setup/national',
    roles: ['admin'],
    modules: ['nationalSync'],
  },
];
