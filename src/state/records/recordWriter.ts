import isEqual from 'fast-deep-equal';

import { isOutcomeUnknown } from '../../api/requestError';
import { isSameName, NAME_IN_USE_MESSAGE } from '../../domain/fieldSchemas';
import type { RecordGateway } from './recordGateway';
import type { NamedDraft, RecordType, StoredRecord } from './recordTypes';
import type { SaveResult, WriteResult } from './writeResult';

const NAME_IN_USE: WriteResult = {
  outcome: 'failed',
  failure: { kind: 'validation', fieldErrors: { name: NAME_IN_USE_MESSAGE } },
};

/** Creates, updates and deletes records. Use one instance per draft: it remembers its unconfirmed saves. */
export class RecordWriter<Draft extends NamedDraft, Item extends StoredRecord<Draft>> {
  /** Drafts that the controller may hold although it did not confirm them. */
  private readonly unconfirmedDrafts: Draft[] = [];

  constructor(
    private readonly type: RecordType<Draft, Item>,
    readonly gateway: RecordGateway<Draft, Item>,
  ) {}

  /** Creates a record. If an earlier, unconfirmed call did create it, updates that record instead. */
  createRecord(draft: Draft): Promise<WriteResult> {
    return this.gateway.runWithFreshItems((items) => {
      // A name alone could belong to a record from another phone, which must not be overwritten.
      const createdItem = items.find((item) => this.matchesUnconfirmedDraft(item));
      return this.saveDraft(draft, createdItem, items);
    });
  }

  /** Replaces `expectedItem`, unless the controller's record has changed since it was read. */
  updateRecord(draft: Draft, expectedItem: Item): Promise<SaveResult<Item>> {
    return this.gateway.runWithFreshItems<SaveResult<Item>>(async (items) => {
      const currentItem = items.find(({ id }) => id === expectedItem.id);
      if (!currentItem) {
        return { outcome: 'deletedElsewhere' };
      }
      const knownDrafts = [this.type.getDraft(expectedItem), draft, ...this.unconfirmedDrafts];
      if (!knownDrafts.some((knownDraft) => this.matchesDraft(currentItem, knownDraft))) {
        return { outcome: 'changedElsewhere', currentItem };
      }
      const result = await this.saveDraft(draft, currentItem, items);
      const isNotFound = result.outcome === 'failed' && result.failure.kind === 'notFound';
      return isNotFound ? { outcome: 'deletedElsewhere' } : result;
    });
  }

  /** Changes some fields of the controller's current record, so that it cannot conflict with other edits. */
  updateFields(id: string, changes: Partial<Draft>): Promise<WriteResult> {
    return this.gateway.runWithFreshItems<WriteResult>(async (items) => {
      const currentItem = items.find((item) => item.id === id);
      return currentItem
        ? this.sendUpdate(currentItem, { ...this.type.getDraft(currentItem), ...changes })
        : { outcome: 'failed', failure: { kind: 'notFound' } };
    });
  }

  /** A record that is already gone counts as deleted. */
  deleteRecord(id: string): Promise<WriteResult> {
    return this.gateway.runWithFreshItems<WriteResult>(async (items) => {
      const currentItem = items.find((item) => item.id === id);
      if (!currentItem) {
        return { outcome: 'confirmed' };
      }
      const message = this.type.findDeleteRestriction?.(currentItem);
      if (message) {
        return { outcome: 'restricted', message };
      }
      return this.gateway.sendWrite({
        send: () => this.gateway.collection.remove(id),
        isApplied: (newItems) => newItems.every((item) => item.id !== id),
        updateItems: (oldItems) => oldItems.filter((item) => item.id !== id),
      });
    });
  }

  private async saveDraft(draft: Draft, currentItem: Item | undefined, items: Item[]): Promise<WriteResult> {
    if (items.some((item) => item !== currentItem && isSameName(item.name, draft.name))) {
      return NAME_IN_USE;
    }
    const result = await (currentItem ? this.sendUpdate(currentItem, draft) : this.sendCreate(draft));
    // A write that the read-back does not show can still be on its way to the controller.
    if (result.outcome === 'unknown' || result.outcome === 'notApplied') {
      this.unconfirmedDrafts.push(draft);
    }
    return result;
  }

  private async sendCreate(draft: Draft): Promise<WriteResult> {
    const result = await this.gateway.sendWrite({
      send: () => this.gateway.collection.create(draft),
      isApplied: (items, failure) =>
        // When the OS sends a POST twice, the app may see only the refusal of the second one.
        items.some((item) => this.matchesDraft(item, draft)) ||
        // The controller may normalize values, so the name suffices, unless an earlier draft has arrived late.
        (isOutcomeUnknown(failure) &&
          items.some((item) => isSameName(item.name, draft.name) && !this.matchesUnconfirmedDraft(item))),
    });
    // A controller that allows equal names holds both copies of such a POST.
    const [, resentItem] = this.gateway.getCachedItems().filter((item) => this.matchesDraft(item, draft));
    if (resentItem) {
      await this.deleteRecord(resentItem.id);
    }
    return result;
  }

  private async sendUpdate(currentItem: Item, draft: Draft): Promise<WriteResult> {
    // An unconfirmed save may still arrive, so after one even an unchanged draft is sent.
    if (
      this.matchesDraft(currentItem, draft) &&
      this.unconfirmedDrafts.every((other) => isEqual(other, draft))
    ) {
      return { outcome: 'confirmed' };
    }
    const { id } = currentItem;
    return this.gateway.sendWrite({
      send: () => this.gateway.collection.update(id, draft),
      isApplied: (items) => items.some((item) => item.id === id && this.matchesDraft(item, draft)),
      updateItems: (items) => items.map((item) => (item.id === id ? { ...item, ...draft } : item)),
    });
  }

  private matchesUnconfirmedDraft(item: Item): boolean {
    return this.unconfirmedDrafts.some((draft) => this.matchesDraft(item, draft));
  }

  private matchesDraft(item: Item, draft: Draft): boolean {
    return isEqual(this.type.getDraft(item), draft);
  }
}
