// Applies the company's brand and the employee's language, or the defaults while signed out.
import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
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

export const AppearanceProvider = ({ children }) => {
  const { config } = usePlatform();
  const isDark = useColorScheme() === 'dark';
  const { data } = useQuery({ ...useHomeQueryOptions(), select: selectAppearance });
  const { primaryColor, accentColor, locale = config.deviceLanguage } = data ?? {};

  useLayoutEffect(() => {
    i18n.changeLanguage(resolveLanguage(locale));
  }, [locale]);

  const theme = useMemo(
    () => createTheme({ primaryColor, accentColor, isDark }),
    [primaryColor, accentColor, isDark],
  );
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
};
