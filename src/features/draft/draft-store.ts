import type { FileStore } from '@/services/file-store';

import { type Draft, type DraftRecord, getDraftId } from './draft-format';
import type { DraftStorage, StoredDrafts } from './draft-storage';

export type DraftState = StoredDrafts & {
  loadStatus: 'pending' | 'loaded' | 'failed';
  /** Drafts whose latest change is in memory only, because writing it failed. */
  unsavedDraftIds: string[];
  sendingDraftId: string | null;
};

const INITIAL_STATE: DraftState = {
  loadStatus: 'pending',
  recordsById: {},
  unreadableDraftIds: [],
  unsavedDraftIds: [],
  sendingDraftId: null,
};

function listFileNames(record: DraftRecord | undefined): string[] {
  return record?.draft.photos.flatMap((photo) => photo.fileName ?? []) ?? [];
}

/** One account's drafts in memory. Every change is written through to `storage`. */
export class DraftStore {
  private state = INITIAL_STATE;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: DraftStorage,
    private readonly fileStore: Pick<FileStore, 'remove'>,
  ) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState(): DraftState {
    return this.state;
  }

  getDraft(draftId: string): Draft | undefined {
    return this.state.recordsById[draftId]?.draft;
  }

  async load(): Promise<void> {
    try {
      this.setState({ ...(await this.storage.readAll()), loadStatus: 'loaded' });
    } catch {
      this.setState({ loadStatus: 'failed' });
    }
  }

  /** A failed write does not reject. It lists the draft in `unsavedDraftIds` until a later write succeeds. */
  async saveRecord(record: DraftRecord): Promise<void> {
    const draftId = getDraftId(record.draft);
    const { loadStatus, recordsById, unreadableDraftIds } = this.state;
    if (loadStatus !== 'loaded' || unreadableDraftIds.includes(draftId)) {
      throw new Error(`Saving draft ${draftId} would overwrite stored data that has not been read.`);
    }
    this.setState({ recordsById: { ...recordsById, [draftId]: record } });

    const isWritten = await this.storage.write(draftId, record).then(
      () => true,
      () => false,
    );
    const otherDraftIds = this.state.unsavedDraftIds.filter((id) => id !== draftId);
    this.setState({ unsavedDraftIds: isWritten ? otherDraftIds : [...otherDraftIds, draftId] });
    if (isWritten) await this.removeUnusedFiles(recordsById[draftId], record);
  }

  /** Does nothing when the draft has been removed. */
  async updateDraft(draftId: string, getChanges: (draft: Draft) => Partial<Draft>): Promise<void> {
    const record = this.state.recordsById[draftId];
    if (record) await this.saveRecord({ ...record, draft: { ...record.draft, ...getChanges(record.draft) } });
  }

  async removeDraft(draftId: string): Promise<void> {
    await this.storage.remove(draftId);
    const { [draftId]: removedRecord, ...recordsById } = this.state.recordsById;
    this.setState({
      recordsById,
      unreadableDraftIds: this.state.unreadableDraftIds.filter((id) => id !== draftId),
      unsavedDraftIds: this.state.unsavedDraftIds.filter((id) => id !== draftId),
    });
    await this.removeUnusedFiles(removedRecord);
  }

  /** Keeps the draft if it was edited while `sentDraft` was in transit, because the server lacks that edit. */
  async removeSentDraft(sentDraft: Draft): Promise<void> {
    const draftId = getDraftId(sentDraft);
    if (this.getDraft(draftId)?.sheetId === sentDraft.sheetId) await this.removeDraft(draftId);
  }

  setSendingDraftId(sendingDraftId: string | null): void {
    this.setState({ sendingDraftId });
  }

  private setState(changes: Partial<DraftState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }

  // A file that cannot be removed only takes up space, so its failure is not reported.
  private async removeUnusedFiles(previousRecord?: DraftRecord, nextRecord?: DraftRecord): Promise<void> {
    const usedFileNames = listFileNames(nextRecord);
    const unusedFileNames = listFileNames(previousRecord).filter((name) => !usedFileNames.includes(name));
    await Promise.allSettled(unusedFileNames.map((fileName) => this.fileStore.remove(fileName)));
  }
}
