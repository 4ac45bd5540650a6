// Opens the upload page, and follows it until its files have arrived.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../context/SessionContext';
import {
  createUploadSession,
  getUploadSession,
  mailUploadLink,
} from '../services/uploadSession.service';

// A live event announces the files, but may be lost.
const POLL_INTERVAL_MS = 5000;

export const useUploadSession = id => {
  const api = useApi();
  return useQuery({
    queryKey: ['uploads', id],
    queryFn: () => getUploadSession(api, id),
    enabled: Boolean(id),
    refetchInterval: ({ state }) => (state.data?.status ?? 'open') === 'open' && POLL_INTERVAL_MS,
  });
};

/** `openPage` and `mailLink` share one session, so the files may arrive by either link. */
export const useUploadLink = ({ purpose, subjectId }) => {
  const api = useApi();
  const [link, setLink] = useState(null);
  const { data: session } = useUploadSession(link?.id);

  const ensureLink = async () => {
    if (link && (session?.status ?? 'open') === 'open') {
      return link;
    }
    const nextLink = await createUploadSession(api, { purpose, subjectId });
    setLink(nextLink);
    return nextLink;
  };

  const openPage = useMutation({ mutationFn: ensureLink });
  const mailLink = useMutation({
    mutationFn: async () => mailUploadLink(api, (await ensureLink()).id),
  });

  const reset = () => {
    setLink(null);
    mailLink.reset();
  };

  return { session, openPage, mailLink, reset };
};
