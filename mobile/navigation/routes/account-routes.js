import { DeleteAccountScreen } from '../../screens/account/delete-account-screen';
import { RulesScreen } from '../../screens/account/rules-screen';
import { SignInScreen } from '../../screens/account/sign-in-screen';

export const ACCOUNT_ROUTES = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
  { name: 'Rules', component: RulesScreen, path: 'rules' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'delete-account' },
];
