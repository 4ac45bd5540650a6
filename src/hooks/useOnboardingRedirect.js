// Opens Onboarding above Home, once, when an employee has just accepted their invite.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useSession } from '../context/SessionContext';

export const useOnboardingRedirect = home => {
  const navigation = useNavigation();
  const isPendingRef = useRef(useSession().isFirstSignIn);

  useEffect(() => {
    if (home && isPendingRef.current) {
      isPendingRef.current = false;
      if (home.modules.includes('onboarding')) {
        navigation.navigate('Onboarding');
      }
    }
  }, [home, navigation]);
};
