import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppRuntimeContext } from '../../state/AppRuntimeContext';
import { StorageReadError } from '../../state/storage/storageError';
import { ErrorRecoveryScreen } from './ErrorRecoveryScreen';
import { StorageRecoveryScreen } from './StorageRecoveryScreen';
import type { Launch, LaunchResult } from './useLaunch';

interface RecoveryBoundaryProps {
  result: LaunchResult;
  relaunch: Launch['relaunch'];
  children: ReactNode;
}

/** Provides the runtime to `children`, or shows a recovery screen when the launch or a render has failed. */
export function RecoveryBoundary({ result, relaunch, children }: RecoveryBoundaryProps): ReactElement {
  // Cached data may have caused the error, and would then cause it again.
  const errorScreen = <ErrorRecoveryScreen onRestart={() => relaunch({ isCacheDiscarded: true })} />;

  if ('runtime' in result) {
    return (
      <ErrorBoundary key={result.launchId} fallback={errorScreen}>
        <AppRuntimeContext value={result.runtime}>
          <QueryClientProvider client={result.runtime.queryClient}>{children}</QueryClientProvider>
        </AppRuntimeContext>
      </ErrorBoundary>
    );
  }
  if (result.error instanceof StorageReadError) {
    return <StorageRecoveryScreen error={result.error} onRetry={() => relaunch()} />;
  }
  return errorScreen;
}
