import { CommonActions } from '@react-navigation/native';

import { type Destination, useAppNavigation } from '../../lib/navigation';
import { getUser } from '../session/sessionStore';

/** Returns a function that opens `destination`, after the sign-in screens for a guest. */
export function useOpenSignedIn(): (destination: Destination) => void {
  const navigation = useAppNavigation();
  return destination => {
    if (getUser() === null) {
      navigation.navigate('SignIn', { destination });
    } else {
      navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
    }
  };
}
