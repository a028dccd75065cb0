import { AccountScreen } from '../../screens/account/AccountScreen';
import { CreateFacilityScreen } from '../../screens/auth/CreateFacilityScreen';
import { FacilityPickerScreen } from '../../screens/auth/FacilityPickerScreen';
import { SignInCodeScreen } from '../../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { PendingUploadsScreen } from '../../screens/uploads/PendingUploadsScreen';

export const signInRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
];

export const sessionRoutes = [
  { name: 'FacilityPicker', component: FacilityPickerScreen, path: 'facilities', isOpenToNonMembers: true },
  { name: 'CreateFacility', component: CreateFacilityScreen, path: 'facilities/new', isOpenToNonMembers: true },
  { name: 'Account', component: AccountScreen, path: 'account', isOpenToNonMembers: true },
  { name: 'PendingUploads', component: PendingUploadsScreen, path: 'uploads' },
];
