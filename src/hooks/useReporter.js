// A reporter's requests and photos. They bypass TanStack Query, so that no result is cached, no
// failure is recorded and Home is not refetched.
import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';
import { createCase, lookUpCase, replyToCase } from '../services/whistle.service';

export const useReporterRequests = () => {
  const { api, publicApi, privacyGuard } = useSession();
  const { runReporterRequest } = privacyGuard;
  return {
    sendReport: ({ isAnonymous, reportingKey, ...report }) =>
      runReporterRequest(() =>
        isAnonymous ? createCase(publicApi, { ...report, reportingKey }) : createCase(api, report),
      ),
    sendLookup: credentials => runReporterRequest(() => lookUpCase(publicApi, credentials)),
    sendReply: reply => runReporterRequest(() => replyToCase(publicApi, reply)),
  };
};

/** Holds picked photos, and deletes their files when they are removed or the form closes. */
export const useReportPhotos = () => {
  const { files } = usePlatform();
  const [photos, setPhotos] = useState([]);
  // Null once the form has closed.
  const urisRef = useRef(null);

  useEffect(() => {
    urisRef.current = new Set();
    return () => {
      urisRef.current.forEach(uri => deletePhotoFile(files, uri));
      urisRef.current = null;
    };
  }, [files]);

  const addPhoto = photo => {
    if (!urisRef.current) {
      deletePhotoFile(files, photo.uri);
      return;
    }
    urisRef.current.add(photo.uri);
    setPhotos(current => [...current, photo]);
  };

  const removePhoto = photo => {
    urisRef.current.delete(photo.uri);
    deletePhotoFile(files, photo.uri);
    setPhotos(current => current.filter(other => other !== photo));
  };

  return { photos, addPhoto, removePhoto };
};

// An unhandled rejection would be recorded with the employee id once the screen has closed.
const deletePhotoFile = (files, uri) => files.deleteFile(uri).catch(() => {});
