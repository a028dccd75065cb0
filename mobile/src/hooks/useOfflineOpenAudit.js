import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { createId } from '../lib/adapters';
import { reportError } from '../lib/crashReporting';
import { enqueueUpload, getEntryOwner } from '../offline/uploads';

/** Queues an audit entry if a cached chart was shown and its request failed, or was still pending on leaving. */
export function useOfflineOpenAudit(query, patient) {
  const [opening] = useState(() => ({ id: createId(), time: Date.now(), owner: getEntryOwner() }));
  const isQueuedRef = useRef(false);

  const queueIfUnaudited = useEffectEvent(() => {
    const isAuditedByServer = query.dataUpdatedAt >= opening.time;
    if (!patient || isAuditedByServer || isQueuedRef.current) return;
    isQueuedRef.current = true;
    const payload = { id: opening.id, patientId: patient.id, openedAt: new Date(opening.time).toISOString() };
    enqueueUpload({ id: opening.id, kind: 'chartOpen', payload, patient }, opening.owner).catch(reportError);
  });

  const hasFailed = query.errorUpdatedAt >= opening.time;
  useEffect(() => {
    if (hasFailed) queueIfUnaudited();
  }, [hasFailed]);
  useEffect(() => () => queueIfUnaudited(), []);
}
