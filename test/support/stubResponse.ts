import type { Simulator } from '../../dev/simulator/simulator';

/** Answers each request whose `METHOD url` contains `route` with `status` and `body`, without applying it. */
export function stubResponse({ faults }: Simulator, route: string, status: number, body: unknown = {}): void {
  faults.setInterceptor(({ method, url }, respond) =>
    `${method} ${url}`.includes(route) ? Response.json(body, { status }) : respond(),
  );
}
