import { createContext, use, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SavedController } from '../domain/controller';
import { Formatter } from '../domain/formatter';
import { usePlatformServices } from '../platform/PlatformServicesContext';
import { useAppRuntime, useSettings } from './AppRuntimeContext';
import { findController } from './controllersStore';
import type { ControllerSession } from './session/controllerSession';

interface Scope {
  controller: SavedController;
  session: ControllerSession;
  formatter: Formatter;
}

const ScopeContext = createContext<Scope | null>(null);

interface ControllerScopeProps {
  controllerId: string;
  /** Pass false while the children are mounted but covered by another screen. */
  isPolled?: boolean;
  children: ReactNode;
}

/** Binds its children to one controller, and polls it. Renders nothing once that controller is removed. */
export function ControllerScope({
  controllerId,
  isPolled = true,
  children,
}: ControllerScopeProps): ReactNode {
  const { controllersStore, registry } = useAppRuntime();
  const controller = useStore(controllersStore, (state) => findController(state, controllerId));
  const session = registry.sessions.get(controllerId);
  const formatter = useZoneFormatter(controller?.timeZone);
  const scope = useMemo(
    () => (controller && session ? { controller, session, formatter } : null),
    [controller, session, formatter],
  );

  // A layout effect, so that expired data is marked before the first frame.
  useLayoutEffect(() => (isPolled ? session?.addViewer() : undefined), [session, isPolled]);

  // The key discards the children's state when the scope changes to another controller.
  return (
    scope && (
      <ScopeContext key={controllerId} value={scope}>
        {children}
      </ScopeContext>
    )
  );
}

/** Returns a formatter for `timeZone`, by default the phone's. Inside a scope, use `useFormatter`. */
export function useZoneFormatter(timeZone?: string): Formatter {
  const { deviceSettings } = usePlatformServices();
  const { temperatureUnit } = useSettings();
  return useMemo(() => {
    const { locale, uses24HourClock, timeZone: phoneTimeZone } = deviceSettings.getRegion();
    return new Formatter({ locale, uses24HourClock, timeZone: timeZone ?? phoneTimeZone, temperatureUnit });
  }, [deviceSettings, timeZone, temperatureUnit]);
}

function useScope(): Scope {
  const scope = use(ScopeContext);
  if (!scope) {
    throw new Error('This hook requires a ControllerScope ancestor');
  }
  return scope;
}

export function useController(): SavedController {
  return useScope().controller;
}

export function useSession(): ControllerSession {
  return useScope().session;
}

/** Formats in the controller's time zone. */
export function useFormatter(): Formatter {
  return useScope().formatter;
}
