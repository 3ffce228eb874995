import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { isConnectionFailure } from '../../api/requestError';
import { MINUTE_MS } from '../../domain/time';
import { useController, useFormatter } from '../../state/ControllerScope';
import { describeFailure } from '../../state/describeFailure';
import { useAddressSearch, type AddressSearchControl } from '../../state/discovery/useAddressSearch';
import { useLiveState } from '../../state/liveHooks';
import { useNow } from '../../state/useNow';
import { useOpenPairScreen } from '../../state/useOpenPairScreen';
import { Notice } from '../../ui/Notice';
import { AddressOfferNotice } from './AddressOfferNotice';
import { useLocationAction, useRetryStep, useSearchStep } from './recoverySteps';

function joinSentences(...sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Returns the cause of the last failed poll, unless it is the connection, and the time of the last success. */
function useLastPollText(): string {
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const lastSeenAtMs = useLiveState((state) => state.lastSeenAtMs);
  const pollFailure = useLiveState((state) => state.pollFailure);
  return joinSentences(
    pollFailure && !isConnectionFailure(pollFailure) ? describeFailure(pollFailure) : null,
    lastSeenAtMs === null ? null : `Last seen ${formatter.formatTimestamp(lastSeenAtMs, nowMs)}.`,
  );
}

function PairAgainNotice({ search }: { search: AddressSearchControl }): ReactNode {
  const { name, remoteAddress } = useController();
  const openPairScreen = useOpenPairScreen();
  const searchStep = useSearchStep(search);
  const locationAction = useLocationAction();
  const addressActions = [...searchStep.actions, ...(remoteAddress ? [locationAction] : [])];

  // The 401 came from the other controller, which must not get this one's password.
  if (search.outcome?.kind === 'addressTaken') {
    return (
      <Notice
        tone="danger"
        icon={WifiOff}
        title={`Can’t reach ${name}`}
        message={joinSentences(searchStep.resultText, `Check that ${name} has power and is on this Wi-Fi.`)}
        actions={addressActions}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      icon={KeyRound}
      title={`${name} needs its password again`}
      message={joinSentences(
        'It no longer accepts this phone. It keeps running its profile and rules.',
        searchStep.resultText,
      )}
      actions={[{ label: 'Enter password', onPress: openPairScreen }, ...addressActions]}
    />
  );
}

function StaleNotice(): ReactNode {
  const { name, remoteAddress } = useController();
  const lastPollText = useLastPollText();
  const retryStep = useRetryStep();
  const locationAction = useLocationAction();
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={`No new data from ${name}`}
      message={joinSentences(lastPollText, retryStep.resultText, 'Still trying.')}
      actions={[...retryStep.actions, ...(remoteAddress ? [locationAction] : [])]}
    />
  );
}

function OfflineNotice({ search }: { search: AddressSearchControl }): ReactNode {
  const { name, location } = useController();
  const lastPollText = useLastPollText();
  const retryStep = useRetryStep();
  const searchStep = useSearchStep(search);
  const locationAction = useLocationAction();
  return (
    <Notice
      tone="danger"
      icon={WifiOff}
      title={`Can’t reach ${name}`}
      message={joinSentences(
        lastPollText,
        'If it has power, it keeps running its profile and rules.',
        location === 'Away' ? 'The app is set to Away, so check your VPN or port forward.' : null,
        searchStep.resultText,
        retryStep.resultText,
      )}
      actions={[...retryStep.actions, ...searchStep.actions, locationAction]}
    />
  );
}

/** Explains why the data is not live, and what to do next. Renders nothing while it is. */
export function ConnectionNotice(): ReactNode {
  const status = useLiveState((state) => state.status);
  const search = useAddressSearch();
  if (search.outcome?.kind === 'otherAddress') {
    return <AddressOfferNotice address={search.outcome.address} onDismiss={search.dismissScan} />;
  }
  switch (status) {
    case 'AuthFailed':
      return <PairAgainNotice search={search} />;
    case 'Stale':
      return <StaleNotice />;
    case 'Offline':
      return <OfflineNotice search={search} />;
    case 'Connecting':
    case 'Online':
      return null;
  }
}
