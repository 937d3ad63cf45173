import { useStackNavigation } from '../../navigation/routes';
import { useAccountState } from './useAccountState';

/** Returns the function that opens the Account screen, or sign-in if there is no account. */
export function useOpenAccount(): () => void {
  const navigation = useStackNavigation();
  const { status } = useAccountState();
  return () => navigation.navigate(status === 'offlineOnly' ? 'SignIn' : 'Account');
}
