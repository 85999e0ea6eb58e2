import type { SystemHandoffs } from '@/types/system';

export type HandoffRecord =
  | { type: 'url'; url: string }
  | { type: 'photos'; assetId: string }
  | { type: 'settings' }
  | { type: 'copy'; text: string }
  | { type: 'document'; fileName: string; text: string };

/** Records each hand-off instead of performing it. */
export class FakeHandoffs implements SystemHandoffs {
  mapsUrlFormat: SystemHandoffs['mapsUrlFormat'] = 'apple';
  canOpenSinglePhoto = true;
  hasTelephony = true;
  /** Makes every hand-off reject. */
  shouldFail = false;
  readonly records: HandoffRecord[] = [];
  /** The content of the shared document's file, or null if there is no file. */
  storedDocumentText: string | null = null;

  async canPlaceCalls(): Promise<boolean> {
    return this.hasTelephony;
  }

  openUrl(url: string): Promise<void> {
    return this.recordHandoff({ type: 'url', url });
  }

  openInPhotos(assetId: string): Promise<void> {
    return this.recordHandoff({ type: 'photos', assetId });
  }

  openAppSettings(): Promise<void> {
    return this.recordHandoff({ type: 'settings' });
  }

  copyText(text: string): Promise<void> {
    return this.recordHandoff({ type: 'copy', text });
  }

  shareTextDocument(fileName: string, text: string): Promise<void> {
    this.storedDocumentText = text;
    return this.recordHandoff({ type: 'document', fileName, text });
  }

  async deleteTextDocument(): Promise<void> {
    this.storedDocumentText = null;
  }

  protected async recordHandoff(record: HandoffRecord): Promise<void> {
    if (this.shouldFail) throw new Error(`Simulated failure of hand-off "${record.type}"`);
    this.records.push(record);
  }
}
