import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { getRequestFailure } from '../../api/requestError';
import { MINUTE_MS } from '../../domain/time';
import { useFormatter } from '../../state/ControllerScope';
import { describeFailure } from '../../state/describeFailure';
import { useIsDisconnected } from '../../state/liveHooks';
import { useNow } from '../../state/useNow';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { OfflineState } from '../../ui/OfflineState';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const SKELETON_HEIGHT = 148;

interface RecordListStatusProps {
  /** Such as "profiles". */
  pluralNoun: string;
  query: UseQueryResult<unknown[]>;
}

/**
 * Goes above a list of records. Without data it is the loading, offline or error state; with cached data that
 * cannot be refreshed it gives their age; otherwise it renders nothing.
 */
export function RecordListStatus({ pluralNoun, query }: RecordListStatusProps): ReactElement | null {
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const isDisconnected = useIsDisconnected();
  const retryAction = { label: 'Try again', onPress: () => void query.refetch() };
  const cause = query.error && describeFailure(getRequestFailure(query.error));

  if (query.data) {
    const title = `Showing ${pluralNoun} as of ${formatter.formatTimestamp(query.dataUpdatedAt, nowMs)}`;
    if (isDisconnected) {
      return (
        <Text variant="caption" color="textMuted" align="center">
          {title}
        </Text>
      );
    }
    return cause ? <Notice tone="warning" title={title} message={cause} actions={[retryAction]} /> : null;
  }
  if (isDisconnected) {
    return <OfflineState pluralNoun={pluralNoun} />;
  }
  if (cause) {
    return (
      <EmptyState
        icon={CircleAlert}
        color="danger"
        title={`Couldn’t load the ${pluralNoun}`}
        message={cause}
        action={retryAction}
      />
    );
  }
  return (
    <Stack gap="md">
      <Skeleton height={SKELETON_HEIGHT} label={`Loading ${pluralNoun}`} />
      <Skeleton height={SKELETON_HEIGHT} />
      <Skeleton height={SKELETON_HEIGHT} />
    </Stack>
  );
}
