// Public holiday queries and mutations, for HR admins.
import { useTranslation } from 'react-i18next';

import { useApi } from '../context/SessionContext';
import { listHolidayRegions } from '../services/company.service';
import {
  createHolidayCalendar,
  createPublicHoliday,
  deleteHolidayCalendar,
  deletePublicHoliday,
  getHolidayCalendar,
  listHolidayCalendars,
  renameHolidayCalendar,
  setDefaultHolidayCalendar,
  updatePublicHoliday,
} from '../services/holiday.service';
import { LEAVE_TOPIC } from './useLeave';
import { useLeaveChange, usePreviewedChange } from './useLeaveChange';
import { useScreenQuery } from './useScreenQuery';

/** The countries and regions that can be imported. */
export const useHolidayRegions = () => {
  const api = useApi();
  const locale = useTranslation().i18n.language;
  return useScreenQuery({
    queryKey: ['holidayRegions', locale],
    queryFn: () => listHolidayRegions(api, { locale }),
    staleTime: Infinity,
  });
};

export const useHolidayCalendars = () => {
  const api = useApi();
  return useScreenQuery({
    queryKey: [LEAVE_TOPIC, 'calendars'],
    queryFn: () => listHolidayCalendars(api),
    meta: { persist: true },
  });
};

export const useHolidayCalendar = id => {
  const api = useApi();
  return useScreenQuery({
    queryKey: [LEAVE_TOPIC, 'calendar', id],
    queryFn: () => getHolidayCalendar(api, id),
    meta: { persist: true },
  });
};

export const useCreateCalendar = () => useLeaveChange(createHolidayCalendar);

export const useRenameCalendar = () => useLeaveChange(renameHolidayCalendar);

export const useSetDefaultCalendar = () => useLeaveChange(setDefaultHolidayCalendar);

export const useDeleteCalendar = () => useLeaveChange(deleteHolidayCalendar);

/** Saves at once unless a request's count changes. */
export const useSavePublicHoliday = isNew =>
  usePreviewedChange(
    isNew ? createPublicHoliday : updatePublicHoliday,
    recount => recount.requestCount > 0,
  );

export const useDeletePublicHoliday = () => usePreviewedChange(deletePublicHoliday);
