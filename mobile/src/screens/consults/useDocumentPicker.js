import { useEffect, useRef } from 'react';

import { ApiError } from '../../api/ApiError';
import { showError } from '../../components';
import { getAdapters } from '../../lib/adapters';
import { reportError } from '../../lib/crashReporting';

/** The server's limit. */
const MAX_FILE_BYTES = 15 * 1024 * 1024;

/** Returns a function that resolves to a picked PDF, or to undefined. Its local copy is deleted on unmount. */
export function useDocumentPicker() {
  const localUrisRef = useRef([]);
  useEffect(() => {
    const localUris = localUrisRef.current;
    return () => localUris.splice(0).forEach((uri) => getAdapters().deleteLocalFile(uri).catch(reportError));
  }, []);

  return async function pickDocument() {
    const asset = await getAdapters().launchPdfPicker().catch(showError);
    if (!asset) return undefined;
    localUrisRef.current.push(asset.uri);
    if (asset.size > MAX_FILE_BYTES) {
      showError(new ApiError({ code: 'documentTooLarge' }));
      return undefined;
    }
    return { uri: asset.uri, name: asset.name, mimeType: 'application/pdf' };
  };
}
