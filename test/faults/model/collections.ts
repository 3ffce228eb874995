import { MAIN_TENT } from '../../../dev/simulator/definitions';
import {
  PROFILE_TYPE,
  RULE_TYPE,
  type NamedDraft,
  type RecordType,
} from '../../../src/state/records/recordTypes';
import type { RecordWriter } from '../../../src/state/records/recordWriter';
import { createRule } from '../../support/ruleFixtures';
import type { NamedRecord } from './facts';
import type { Sequence } from './sequence';

export type ModelWriter = RecordWriter<NamedDraft, NamedRecord>;

export interface Collection {
  type: RecordType<NamedDraft, NamedRecord>;
  /** Whether its list refetches at the poll interval. */
  isPolled: boolean;
  /** Valid for any number from 300 to 1440. */
  revisionField: string;
  template: NamedDraft;
}

export const COLLECTIONS: Record<Sequence['collection'], Collection> = {
  profiles: {
    type: PROFILE_TYPE,
    isPolled: false,
    revisionField: 'co2Target',
    template: PROFILE_TYPE.getDraft(MAIN_TENT.profiles[0]!),
  },
  rules: {
    type: RULE_TYPE,
    isPolled: true,
    revisionField: 'cooldownMin',
    template: RULE_TYPE.getDraft(createRule({ threshold: 99 })),
  },
};
