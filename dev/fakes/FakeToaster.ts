import type { Toaster } from '../../src/platform/device';

type ToastKind = Parameters<Toaster['showToast']>[1];

export class FakeToaster implements Toaster {
  readonly toasts: { title: string; kind: ToastKind }[] = [];

  showToast(title: string, kind: ToastKind): void {
    this.toasts.push({ title, kind });
  }
}
