import { Toaster } from 'burnt/web';
import type { ReactElement, ReactNode } from 'react';

import type { FakeAuthenticator } from '../fakes/FakeAuthenticator';
import { AuthenticationPrompt } from './AuthenticationPrompt';

interface BrowserPreviewProps {
  authenticator: FakeAuthenticator;
  children: ReactNode;
}

/** Adds stand-ins for the UI that a phone draws above the app. */
export function BrowserPreview({ authenticator, children }: BrowserPreviewProps): ReactElement {
  return (
    <>
      {children}
      <AuthenticationPrompt authenticator={authenticator} />
      <Toaster
        position="top-center"
        theme="system"
        mobileOffset={{ top: 'max(16px, env(safe-area-inset-top))' }}
      />
    </>
  );
}
