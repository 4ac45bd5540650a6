// Applies the company's brand and the employee's language, or the defaults while signed out.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { i18n, resolveLanguage } from '../i18n';
import { createTheme } from '../theme';
import { useHomeQueryOptions } from './homeQuery';
import { usePlatform } from './PlatformContext';

const selectAppearance = ({ company, employee }) => ({
  primaryColor: company.primaryColor,
  accentColor: company.accentColor,
  locale: employee.locale,
});

// PaperProvider follows this setting only when it is given no theme.
const useIsMotionReduced = () => {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
};

export const AppearanceProvider = ({ children }) => {
  const { config } = usePlatform();
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useIsMotionReduced();
  const { data } = useQuery({ ...useHomeQueryOptions(), select: selectAppearance });
  const { primaryColor, accentColor, locale = config.deviceLanguage } = data ?? {};

  useLayoutEffect(() => {
    i18n.changeLanguage(resolveLanguage(locale));
  }, [locale]);

  const theme = useMemo(
    () => createTheme({ primaryColor, accentColor, isDark, isMotionReduced }),
    [primaryColor, accentColor, isDark, isMotionReduced],
  );
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
};
