// Queries and mutations of company documents.
import { useMutation } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import {
  acknowledgeDocument,
  createDocument,
  deleteDocument,
  listDocumentReaders,
  listDocuments,
  updateDocument,
} from '../services/document.service';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const TOPIC = 'documents';

export const useDocuments = () => {
  const api = useApi();
  return useScreenQuery({
    queryKey: [TOPIC, 'list'],
    queryFn: () => listDocuments(api),
    meta: { persist: true },
  });
};

/** Returns the list's query and the document `id` in it, which is undefined if there is none. */
export const useDocument = id => {
  const query = useDocuments();
  return { query, document: query.data?.items.find(item => item.id === id) };
};

export const useDocumentReaders = (id, hasAcknowledged) => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [TOPIC, 'readers', id, hasAcknowledged],
    fetchPage: cursor => listDocumentReaders(api, id, { hasAcknowledged, cursor }),
    meta: { persist: true },
  });
};

const useDocumentMutation = send => {
  const api = useApi();
  return useMutation({ mutationFn: input => send(api, input), meta: { invalidates: [TOPIC] } });
};

/** Updates the document `id`, or creates one without it. */
export const useSaveDocument = id =>
  useDocumentMutation((api, input) =>
    id ? updateDocument(api, id, input) : createDocument(api, input),
  );

export const useDeleteDocument = id => useDocumentMutation(api => deleteDocument(api, id));

export const useAcknowledgeDocument = ({ id, file }) =>
  useDocumentMutation(api => acknowledgeDocument(api, id, file.id));
