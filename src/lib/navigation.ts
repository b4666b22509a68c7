import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** src/navigation declares the global list, so that a feature gets its types without an import. */
type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** A route to open later. Sign-in routes are excluded, because their params hold a destination. */
export type Destination = {
  [Name in Exclude<keyof Routes, 'SignIn' | 'SignInCode'>]: undefined extends Routes[Name]
    ? { name: Name; params?: Routes[Name] }
    : { name: Name; params: Routes[Name] };
}[Exclude<keyof Routes, 'SignIn' | 'SignInCode'>];

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
