// Returns a function that goes back to the first screen: Home, or Sign-in while signed out.
import { useNavigation } from '@react-navigation/native';

export const useGoHome = () => {
  const navigation = useNavigation();
  return () => navigation.popToTop();
};
