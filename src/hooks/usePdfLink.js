// The links of a PDF. They expire after 5 minutes, so none is cached.
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import { getPdfLink } from '../services/pdf.service';
import { useDownload } from './useDownload';

/** Resolves to the viewer's address. Each value of `attemptCount` requests one new link. */
export const usePdfViewerUri = (linkPath, attemptCount) => {
  const api = useApi();
  return useQuery({
    queryKey: ['pdf', linkPath, attemptCount],
    queryFn: async () => {
      const { viewerUrl } = await getPdfLink(api, linkPath);
      // The API's address is the one that this phone is known to reach.
      return api.resolveUrl(viewerUrl.slice(viewerUrl.lastIndexOf('/pdf/')));
    },
    // A refetch would reload the document under the reader.
    staleTime: 'static',
    gcTime: 0,
  });
};

export const useSavePdf = linkPath => useDownload(api => getPdfLink(api, linkPath));
