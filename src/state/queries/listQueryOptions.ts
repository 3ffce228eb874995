import type { QueryMeta } from '@tanstack/react-query';

/** The options of a query for one of a controller's record collections. */
export interface ListQueryOptions<Item> {
  queryKey: [controllerId: string, collection: string];
  queryFn(context: { signal: AbortSignal }): Promise<Item[]>;
  staleTime: number;
  meta: QueryMeta;
}
