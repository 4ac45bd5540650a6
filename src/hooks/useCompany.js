// The company's modules, branding, settings and audit log.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { HOME_QUERY_KEY } from '../context/homeQuery';
import { useApi, usePublicApi } from '../context/SessionContext';
import {
  getBranding,
  getCompanySettings,
  getLogoData,
  hideSetupChecklist,
  listAuditEntries,
  listTimeZones,
  setModuleEnabled,
  updateBranding,
  updateCompanySettings,
} from '../services/company.service';
import { uploadImage } from '../services/upload.service';
import { LEAVE_TOPIC } from './useLeave';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const COMPANY_TOPIC = 'company';
const BRANDING_KEY = [COMPANY_TOPIC, 'branding'];
// Under the leave topic, because bookings and holiday calendars are part of the response.
const SETTINGS_KEY = [LEAVE_TOPIC, 'companySettings'];

export const useSetModuleEnabled = module => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: isEnabled => setModuleEnabled(api, module, isEnabled),
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: 'modules' },
    onSuccess: ({ modules }) =>
      queryClient.setQueryData(HOME_QUERY_KEY, home => ({ ...home, modules })),
    meta: { invalidates: [COMPANY_TOPIC] },
  });
};

/** Returns the logo as a data URI, which is stored so that a relaunch shows it at once and offline. */
export const useLogoUri = logoUrl => {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['logo', logoUrl],
    queryFn: () => getLogoData(api, logoUrl),
    enabled: Boolean(logoUrl),
    // A new logo has a new URL.
    staleTime: 'static',
    meta: { persist: true },
  });
  return data?.dataUri;
};

export const useBranding = () => {
  const api = useApi();
  return useScreenQuery({
    queryKey: BRANDING_KEY,
    queryFn: () => getBranding(api),
    meta: { persist: true },
  });
};

export const useUpdateBranding = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ logo, ...branding }) => {
      const storedLogo = logo?.uri
        ? await uploadImage(api, { purpose: 'logo', uri: logo.uri, type: 'image/png' })
        : logo;
      return updateBranding(api, { ...branding, logoId: storedLogo?.id });
    },
    onSuccess: branding => queryClient.setQueryData(BRANDING_KEY, branding),
    meta: { invalidates: [] },
  });
};

export const useCompanySettings = () => {
  const api = useApi();
  return useScreenQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => getCompanySettings(api),
    meta: { persist: true },
  });
};

export const useUpdateCompanySettings = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: settings => updateCompanySettings(api, settings),
    onSuccess: settings => queryClient.setQueryData(SETTINGS_KEY, settings),
    meta: { invalidates: [LEAVE_TOPIC] },
  });
};

export const useTimeZones = () => {
  const api = usePublicApi();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: () => listTimeZones(api),
    staleTime: 'static',
  });
};

export const useHideSetupChecklist = () => {
  const api = useApi();
  return useMutation({ mutationFn: () => hideSetupChecklist(api), meta: { invalidates: [] } });
};

export const useAuditEntries = () => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [COMPANY_TOPIC, 'audit'],
    fetchPage: cursor => listAuditEntries(api, { cursor }),
    // Every module adds entries, and none announces them.
    staleTime: 0,
    meta: { persist: true },
  });
};
