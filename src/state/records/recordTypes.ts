import type { ControllerClient, RecordCollection } from '../../api/controllerClient';
import type { Profile, ProfileDraft } from '../../domain/profiles/profile';
import type { Rule, RuleDraft } from '../../domain/rules/rule';
import type { ListQueryOptions } from '../queries/listQueryOptions';
import { getProfilesQuery } from '../queries/profiles';
import { getRulesQuery } from '../queries/rules';
import type { ControllerSession } from '../session/controllerSession';

export interface NamedDraft {
  name: string;
}

export type StoredRecord<Draft> = Draft & { id: string };

/** Describes a kind of record that growers edit and the controller stores. */
export interface RecordType<Draft extends NamedDraft, Item extends StoredRecord<Draft>> {
  /** As shown to growers, such as "Profile". */
  label: string;
  getQuery(session: ControllerSession): ListQueryOptions<Item>;
  getCollection(client: ControllerClient): RecordCollection<Item, Draft>;
  /** Omits the fields that the controller owns. Two records with equal drafts count as unchanged. */
  getDraft(item: Item): Draft;
  /** Returns why `item` cannot be deleted, as a sentence for growers, or null. */
  findDeleteRestriction?(item: Item): string | null;
}

export const PROFILE_TYPE: RecordType<ProfileDraft, Profile> = {
  label: 'Profile',
  getQuery: getProfilesQuery,
  getCollection: (client) => client.profiles,
  getDraft: ({ id, active, ...draft }) => draft,
  findDeleteRestriction: ({ active }) =>
    active ? 'The active profile can’t be deleted. Apply another profile first.' : null,
};

export const RULE_TYPE: RecordType<RuleDraft, Rule> = {
  label: 'Rule',
  getQuery: getRulesQuery,
  getCollection: (client) => client.rules,
  getDraft: ({ id, lastTriggeredAtMs, ...draft }) => draft,
};
