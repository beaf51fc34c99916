import { useCallback, useEffect, useMemo, useState } from 'react';
import { createDocumentRenderer } from '../printing';
import { useServices } from './useServices';

/**
 * Renders the memoized `page` (null for none) and returns its print state. `status` is empty,
 * loading, ready or failed. `printDocument` is the last rendered one, so that a preview
 * stays visible while the next one loads.
 */
export function usePrint(page) {
  const services = useServices();
  const renderDocument = useMemo(
    () => createDocumentRenderer(services),
    [services],
  );
  const [result, setResult] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!page) return undefined;
    let isCurrent = true;
    renderDocument(page)
      .catch(() => null)
      .then(printDocument => {
        if (isCurrent) setResult({ page, printDocument });
      });
    return () => {
      isCurrent = false;
    };
  }, [page, renderDocument, retryCount]);

  const retry = useCallback(() => {
    setResult(null);
    setRetryCount(count => count + 1);
  }, []);

  function getStatus() {
    if (!page) return 'empty';
    if (result?.page !== page) return 'loading';
    return result.printDocument ? 'ready' : 'failed';
  }

  return {
    status: getStatus(),
    printDocument: page && result?.printDocument,
    retry,
  };
}
