import { MAX_PUSH_BYTES, MAX_PUSH_RECORD_COUNT } from '../../config/limits';
import { getRecordIdentity } from '../../domain/recordTypes';
import {
  acknowledgeEntries,
  listSendableEntries,
  markEntriesRefused,
} from '../../storage/queueTable';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns the leading entries that fit in one request. */
function limitBatchSize(entries) {
  let remainingBytes = MAX_PUSH_BYTES;
  return entries.filter(({ type, record }) => {
    const { length } = JSON.stringify({ [type]: [record] });
    remainingBytes -= length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    return remainingBytes >= 0;
  });
}

/** @returns {import('../../api/schema').RecordBatch} */
function createPushRequest(entries) {
  const request = {};
  entries.forEach(({ type, record }) => (request[type] ??= []).push(record));
  return request;
}

async function pushBatch(session, entries) {
  const { api, clock } = session;
  const { results } = await clock.synchronize(() =>
    session.authorize(token =>
      api.pushRecords(token, createPushRequest(entries)),
    ),
  );
  const acceptedIdentities = new Set(
    results
      .filter(result => result.status === 'accepted')
      .map(result => getRecordIdentity({ type: result.type, record: result })),
  );
  const isAccepted = entry => acceptedIdentities.has(getRecordIdentity(entry));
  await session.transact(async context => {
    await acknowledgeEntries(context, entries.filter(isAccepted));
    await markEntriesRefused(
      context,
      entries.filter(entry => !isAccepted(entry)),
    );
  });
}

/** Sends the queue in order. A refused record stays queued and is skipped. */
export async function pushQueue(session, onProgress) {
  for (;;) {
    const entries = await session.read(context =>
      listSendableEntries(context, MAX_PUSH_RECORD_COUNT),
    );
    if (entries.length === 0) return;

    const batch = limitBatchSize(entries);
    if (batch.length > 0) {
      await pushBatch(session, batch);
    } else {
      const oversizedEntries = entries.slice(0, 1);
      await session.transact(context =>
        markEntriesRefused(context, oversizedEntries),
      );
    }
    await onProgress();
  }
}
