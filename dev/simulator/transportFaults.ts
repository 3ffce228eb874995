import type { LoggedRequest } from './requestLog';

/** Selects requests by a substring or pattern of `METHOD /path`, such as `PATCH` or `/history`. */
type RouteMatcher = string | RegExp;

/**
 * `respond` applies the request and returns the controller's response. An interceptor may wait before or after
 * calling it, replace its result, not call it, or throw to reset the connection.
 */
type Interceptor = (request: LoggedRequest, respond: () => Promise<Response>) => Response | Promise<Response>;

export interface TransportFaults {
  /** While true, requests are neither applied nor answered. */
  setHang(isHung: boolean): void;
  /** Requests are applied at once and answered after `latencyMs`. The latest matching call wins. */
  setLatency(latencyMs: number, route?: RouteMatcher): void;
  /** The next matching request is applied and never answered. */
  dropNextResponse(route?: RouteMatcher): void;
  setInterceptor(interceptor: Interceptor | null): void;
}

function matchesRoute({ method, path }: LoggedRequest, route: RouteMatcher): boolean {
  const requestLine = `${method} ${path}`;
  return typeof route === 'string' ? requestLine.includes(route) : route.test(requestLine);
}

export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

export function createTransport(): {
  faults: TransportFaults;
  deliverRequest(request: LoggedRequest, respond: () => Promise<Response>): Promise<Response>;
} {
  let isHung = false;
  let interceptor: Interceptor | null = null;
  const latencies: { route: RouteMatcher; latencyMs: number }[] = [];
  const droppedRoutes: RouteMatcher[] = [];

  return {
    faults: {
      setHang(value) {
        isHung = value;
      },
      setLatency(latencyMs, route = '') {
        latencies.unshift({ route, latencyMs });
      },
      dropNextResponse(route = '') {
        droppedRoutes.push(route);
      },
      setInterceptor(value) {
        interceptor = value;
      },
    },
    async deliverRequest(request, respond) {
      if (isHung) {
        return waitForever();
      }
      const latencyMs = latencies.find(({ route }) => matchesRoute(request, route))?.latencyMs ?? 0;
      const droppedIndex = droppedRoutes.findIndex((route) => matchesRoute(request, route));
      if (droppedIndex >= 0) {
        droppedRoutes.splice(droppedIndex, 1);
      }
      const response = await (interceptor ? interceptor(request, respond) : respond());
      if (latencyMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, latencyMs));
      }
      return droppedIndex >= 0 ? waitForever() : response;
    },
  };
}
