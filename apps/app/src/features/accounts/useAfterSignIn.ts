import { useNavigator } from '../../navigation/useNavigator';
import { getPermission } from '../../platform/location';

/** Leads on to the location question, unless this device has already said yes. */
export function useAfterSignIn(): () => Promise<void> {
  const { enter, replace } = useNavigator();
  return async () => {
    if ((await getPermission()) === 'granted') enter();
    else replace('LocationPermission');
  };
}
