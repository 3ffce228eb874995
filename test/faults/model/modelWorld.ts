import isEqual from 'fast-deep-equal';

import { createSimulatedNetwork } from '../../../dev/simulator/network';
import type { ControllerAddress } from '../../../src/domain/controller';
import { findController, updateController } from '../../../src/state/controllersStore';
import { getSimulatorAddress } from '../../support/fixture';
import { FaultInjector } from '../networkFaults';
import { COLLECTIONS } from './collections';
import { CommandActions } from './commandActions';
import { ModelPhone } from './modelPhone';
import { ObservedController } from './observedController';
import { RecordActions } from './recordActions';
import { RequestMonitor } from './requestMonitor';
import type { Sequence } from './sequence';

/** One phone and two controllers on a faulty network. */
export class ModelWorld {
  readonly violations: string[] = [];
  readonly injector = new FaultInjector();
  /** In the order of their addresses. */
  readonly controllers: ObservedController[];
  readonly phone: ModelPhone;
  readonly commands: CommandActions;
  readonly records: RecordActions;
  /** The grower's actions that have not reported an outcome yet. */
  pendingActionCount = 0;
  private readonly network = createSimulatedNetwork();

  constructor(readonly sequence: Sequence) {
    const { violations } = this;
    const collection = COLLECTIONS[sequence.collection];
    const monitor = new RequestMonitor(this.network.fetch, violations);
    this.controllers = ['A', 'B'].map((id) => new ObservedController(id, sequence.collection, this.injector));
    this.phone = new ModelPhone({ controllers: this.controllers, collection, monitor, violations });
    this.commands = new CommandActions(monitor, violations);
    this.records = new RecordActions(collection, monitor, violations);
    this.attachControllers();
  }

  /** Lets `action` run alongside the next steps. */
  startAction(action: Promise<void>): void {
    this.pendingActionCount += 1;
    void action.finally(() => (this.pendingActionCount -= 1));
  }

  swapAddresses(): void {
    this.controllers.reverse();
    this.attachControllers();
  }

  /** Does what the connection notice offers: pairs again, or accepts the controller's new address. */
  async reconnectController(controller: ObservedController): Promise<void> {
    const { controllersStore, registry } = this.phone.runtime;
    const address = this.getAddress(controller);
    const savedController = findController(controllersStore.getState(), controller.id);
    if (savedController && !isEqual(savedController.homeAddress, address)) {
      await updateController(controllersStore, controller.id, () => ({ homeAddress: address }));
      this.phone.revokeWrites(controller.id);
    } else if (
      !savedController ||
      registry.sessions.get(controller.id)?.liveStore.getState().status === 'AuthFailed'
    ) {
      await this.phone.pairController(controller, address);
    }
  }

  private getAddress(controller: ObservedController): ControllerAddress {
    return getSimulatorAddress(this.controllers.indexOf(controller));
  }

  private attachControllers(): void {
    for (const controller of this.controllers) {
      this.network.attach(this.getAddress(controller), controller.simulator);
    }
  }
}
