import { useEffect, useState } from 'react';

import { useAppRuntime } from '../AppRuntimeContext';
import { useSession } from '../ControllerScope';
import { RecordGateway } from './recordGateway';
import type { NamedDraft, RecordType, StoredRecord } from './recordTypes';
import { RecordWriter } from './recordWriter';

/** Returns a writer for the scope's controller that lasts as long as the calling component. */
export function useRecordWriter<Draft extends NamedDraft, Item extends StoredRecord<Draft>>(
  type: RecordType<Draft, Item>,
): RecordWriter<Draft, Item> {
  const session = useSession();
  const runtime = useAppRuntime();
  const [writer] = useState(() => new RecordWriter(type, new RecordGateway(type, session, runtime)));
  // A write that the grower has cancelled or discarded must not be sent afterwards.
  useEffect(() => () => writer.gateway.cancelWaitingOperations(), [writer]);
  return writer;
}
