import type { LightScheduleEntry, ProfileDraft } from '../domain/profiles/profile';
import type { RecordCollection } from './controllerClient';
import type { Transport } from './transport';

interface CollectionOptions<Item, Draft> {
  path: string;
  parseItems(body: unknown): Item[];
  /** Returns the PUT body. `wireRecord` is the record as the controller last sent it. */
  mergeDraft(wireRecord: Partial<Draft>, draft: Draft): object;
}

export function mergeFlatDraft<Draft extends object>(wireRecord: Partial<Draft>, draft: Draft): object {
  return { ...wireRecord, ...draft };
}

export function mergeProfileDraft(wireRecord: Partial<ProfileDraft>, draft: ProfileDraft): object {
  const lightSchedule = draft.lightSchedule.map<LightScheduleEntry>((entry) => ({
    ...wireRecord.lightSchedule?.find(({ channelIndex }) => channelIndex === entry.channelIndex),
    ...entry,
  }));
  return { ...wireRecord, ...draft, lightSchedule };
}

export function createRecordCollection<Item, Draft extends object>(
  transport: Transport,
  { path, parseItems, mergeDraft }: CollectionOptions<Item, Draft>,
): RecordCollection<Item, Draft> {
  let wireRecords: (Partial<Draft> & { id: string })[] = [];

  return {
    async list(options) {
      const body = await transport.sendRead(path, options);
      const items = parseItems(body);
      wireRecords = body as typeof wireRecords;
      return items;
    },
    async create(draft) {
      await transport.sendWrite({ method: 'POST', path, body: draft });
    },
    async update(id, draft) {
      const body = mergeDraft(wireRecords.find((record) => record.id === id) ?? {}, draft);
      await transport.sendWrite({ method: 'PUT', path: `${path}/${encodeURIComponent(id)}`, body });
    },
    async remove(id) {
      await transport.sendWrite({ method: 'DELETE', path: `${path}/${encodeURIComponent(id)}` });
    },
  };
}
