// The staff import. Nothing is stored on the phone: a draft lists people who may never be added.
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import {
  confirmStaffImport,
  deleteStaffImport,
  exportStaffTemplate,
  getStaffImport,
  inviteImportedStaff,
  listStaffImportRows,
  setStaffImportOptions,
} from '../services/staffImport.service';
import { useDownload } from './useDownload';
import { PEOPLE_TOPIC } from './useEmployees';
import { LEAVE_TOPIC } from './useLeave';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const TOPIC = 'staffImport';
const STATE_KEY = [TOPIC, 'state'];

const useStateUpdate = () => {
  const queryClient = useQueryClient();
  return getChanges =>
    queryClient.setQueryData(STATE_KEY, state => ({ ...state, ...getChanges(state) }));
};

export const useStaffImport = () => {
  const api = useApi();
  return useScreenQuery({ queryKey: STATE_KEY, queryFn: () => getStaffImport(api) });
};

export const useStaffImportRows = (id, outcome) => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [TOPIC, 'rows', id, outcome],
    fetchPage: cursor => listStaffImportRows(api, id, { outcome, cursor }),
    // Another mapping gives other rows, so a closed list must not be shown again.
    gcTime: 0,
  });
};

export const useSetImportOptions = id => {
  const api = useApi();
  const updateState = useStateUpdate();
  return useMutation({
    mutationFn: options => setStaffImportOptions(api, id, options),
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: TOPIC },
    onSuccess: draft => updateState(() => ({ draft })),
  });
};

export const useDiscardImport = id => {
  const api = useApi();
  const updateState = useStateUpdate();
  return useMutation({
    mutationFn: () => deleteStaffImport(api, id),
    onSuccess: () => updateState(() => ({ draft: undefined })),
  });
};

export const useConfirmImport = () => {
  const api = useApi();
  const updateState = useStateUpdate();
  return useMutation({
    mutationFn: ({ id, preview }) => confirmStaffImport(api, id, preview.fingerprint),
    onSuccess: ({ addedCount }) =>
      // A live event may have refetched the count already; the draft is then gone.
      updateState(({ draft, uninvitedCount }) => ({
        draft: undefined,
        uninvitedCount: uninvitedCount + (draft ? addedCount : 0),
      })),
    meta: { invalidates: [TOPIC, PEOPLE_TOPIC, LEAVE_TOPIC] },
  });
};

export const useInviteImportedStaff = () => {
  const api = useApi();
  return useMutation({
    mutationFn: () => inviteImportedStaff(api),
    meta: { invalidates: [TOPIC, PEOPLE_TOPIC] },
  });
};

export const useDownloadTemplate = () => useDownload(exportStaffTemplate);
