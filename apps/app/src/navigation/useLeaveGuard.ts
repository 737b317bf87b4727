import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Asks before this screen closes, whether by its arrow, a gesture or the system's Back. */
export function useLeaveGuard(isGuarded: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, ({ data }) => {
    void mayLeave().then((yes) => yes && navigation.dispatch(data.action));
  });
}
