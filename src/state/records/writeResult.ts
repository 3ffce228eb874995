import type { RequestFailure } from '../../api/requestError';
import { describeFailure } from '../describeFailure';

export type UnconfirmedWrite =
  /** The write was refused or never sent. */
  | { outcome: 'failed'; failure: RequestFailure }
  /** The write got no valid response, and the read-back does not show it. */
  | { outcome: 'notApplied'; failure: RequestFailure }
  /** Neither the write nor the read-back got a valid response. */
  | { outcome: 'unknown'; failure: RequestFailure }
  /** The controller's current records forbid the write, so it was not sent. */
  | { outcome: 'restricted'; message: string };

export type WriteResult = { outcome: 'confirmed' } | UnconfirmedWrite;

/** Nothing was sent, and the grower decides how to continue. */
export type SaveConflict<Item> =
  { outcome: 'changedElsewhere'; currentItem: Item } | { outcome: 'deletedElsewhere' };

export type SaveResult<Item> = WriteResult | SaveConflict<Item>;

/** Returns the cause and the controller's state as sentences for growers. */
export function describeUnconfirmedWrite(result: UnconfirmedWrite): string {
  switch (result.outcome) {
    case 'failed':
      return describeFailure(result.failure);
    case 'notApplied':
      return `${describeFailure(result.failure)} A check afterwards showed that it doesn’t have this change.`;
    case 'unknown':
      return `${describeFailure(result.failure)} It may or may not have this change. Trying again is safe.`;
    case 'restricted':
      return result.message;
  }
}
