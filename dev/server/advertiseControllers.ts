import { Bonjour } from 'bonjour-service';

import { DEV_CONTROLLERS } from '../devControllers';

/** Advertises the simulators as `_growctl._tcp`. The returned function withdraws them. */
export function advertiseControllers(): () => Promise<void> {
  const bonjour = new Bonjour();
  for (const { definition, port } of DEV_CONTROLLERS) {
    const { serial, name, firmwareVersion } = definition;
    bonjour.publish({
      name,
      type: 'growctl',
      host: `growctl-${port}.local`,
      port,
      txt: { serial, name, fw: firmwareVersion },
      disableIPv6: true,
    });
  }
  return () => new Promise((resolve) => bonjour.unpublishAll(() => bonjour.destroy(resolve)));
}
