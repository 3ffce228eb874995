import type { Profile, ProfileDraft } from '../../../src/domain/profiles/profile';
import { applyProfile } from '../../../src/features/profiles/apply/applyProfile';
import type { RecordGateway } from '../../../src/state/records/recordGateway';
import type { SaveResult } from '../../../src/state/records/writeResult';
import type { Collection, ModelWriter } from './collections';
import { ACTIVE_PROFILE_SUBJECT, getRecordSubject, type NamedRecord } from './facts';
import type { ModelScreen } from './modelScreen';
import type { RequestMonitor } from './requestMonitor';
import { chooseItem } from './sequence';

/** Stands in for an open editor. Like the real one, it keeps its draft and writer until a save is confirmed. */
interface Editor {
  screen: ModelScreen;
  writer: ModelWriter;
  name: string;
  revision: number;
  expectedItem: NamedRecord | null;
  isSaving: boolean;
  unmount(): void;
}

interface RecordWrite {
  pattern: RegExp;
  /** What the controller must have held for the write to count as confirmed. */
  subject: string;
  value: string | undefined;
  send(): Promise<SaveResult<NamedRecord>>;
}

/** Saves, deletes and applies records, and checks each confirmation against the controller's history. */
export class RecordActions {
  editor: Editor | null = null;
  private nextRevision = 301;
  /** A row's buttons are busy during its write. */
  private readonly busyRows = new Set<string>();

  constructor(
    private readonly collection: Collection,
    private readonly monitor: RequestMonitor,
    private readonly violations: string[],
  ) {}

  /** Discards any open draft. Without `item`, the draft is a new record. */
  openEditor(screen: ModelScreen, item: NamedRecord | undefined): void {
    this.closeEditor();
    const revision = this.nextRevision++;
    this.editor = {
      screen,
      writer: screen.createWriter(),
      name: item?.name ?? `${screen.controller.id} ${revision}`,
      revision,
      expectedItem: item ?? null,
      isSaving: false,
      unmount: screen.session.addViewer(),
    };
  }

  closeEditor(): void {
    this.editor?.writer.gateway.cancelWaitingOperations();
    this.editor?.unmount();
    this.editor = null;
  }

  changeDraft(): void {
    if (this.editor && !this.editor.isSaving) {
      this.editor.revision = this.nextRevision++;
    }
  }

  /** After a conflict, the next save overwrites the changed record or recreates the deleted one. */
  async saveDraft(): Promise<void> {
    const { editor } = this;
    if (!editor || editor.isSaving) {
      return;
    }
    const { screen, writer, name, revision, expectedItem } = editor;
    const { template, revisionField } = this.collection;
    const draft = { ...template, name, [revisionField]: revision };
    editor.isSaving = true;
    const result = await this.runWrite(screen, {
      pattern: new RegExp(`^(POST|PUT) .*"${revisionField}":${revision},`),
      subject: getRecordSubject(name),
      value: `${revision}`,
      send: () => (expectedItem ? writer.updateRecord(draft, expectedItem) : writer.createRecord(draft)),
    });
    editor.isSaving = false;
    if (result.outcome === 'changedElsewhere' || result.outcome === 'deletedElsewhere') {
      editor.expectedItem = 'currentItem' in result ? result.currentItem : null;
    } else if (result.outcome === 'confirmed' && this.editor === editor) {
      this.closeEditor();
    }
  }

  deleteRecord(screen: ModelScreen, choice: number): Promise<void> {
    return this.runRowWrite(screen, choice, ({ id, name }) => ({
      pattern: new RegExp(`^DELETE .*/${id} `),
      subject: getRecordSubject(name),
      value: undefined,
      send: () => screen.createWriter().deleteRecord(id),
    }));
  }

  applyProfile(screen: ModelScreen, choice: number): Promise<void> {
    const gateway = screen.createWriter().gateway as unknown as RecordGateway<ProfileDraft, Profile>;
    return this.runRowWrite(screen, choice, (item) => ({
      pattern: new RegExp(`^POST .*/${item.id}/apply `),
      subject: ACTIVE_PROFILE_SUBJECT,
      value: item.name,
      send: () => applyProfile(item as Profile, gateway, screen.session.client),
    }));
  }

  private async runRowWrite(
    screen: ModelScreen,
    choice: number,
    getWrite: (item: NamedRecord) => RecordWrite,
  ) {
    const item = chooseItem(screen.getRecords(), choice);
    if (item && !this.busyRows.has(item.name)) {
      this.busyRows.add(item.name);
      await this.runWrite(screen, getWrite(item));
      this.busyRows.delete(item.name);
    }
  }

  private async runWrite(screen: ModelScreen, { pattern, subject, value, send }: RecordWrite) {
    const { controller } = screen;
    const startIndex = controller.history.length;
    const result = await this.monitor.allowWrite(
      { controllerId: controller.id, kind: 'record', pattern },
      send,
    );
    if (result.outcome === 'confirmed') {
      const historyIndex = controller.findHistoryIndex(subject, value, startIndex);
      if (historyIndex < 0) {
        this.violations.push(`${controller.id} confirmed ${subject} as "${value}", which it never held`);
      } else if (screen.readFacts().get(subject) === value) {
        screen.markConfirmed(subject, historyIndex);
      }
    }
    return result;
  }
}
