import { FakeHandoffs, type HandoffRecord } from '../fakes/FakeHandoffs';

function describeHandoff(record: HandoffRecord): string {
  switch (record.type) {
    case 'url':
      return record.url.startsWith('tel:')
        ? `Would dial ${decodeURIComponent(new URL(record.url).pathname)}`
        : `Would open ${record.url}`;
    case 'photos':
      return `Would open ${record.assetId} in Photos`;
    case 'settings':
      return 'Would open the permissions page. Use Photo access in this panel.';
    case 'copy':
      return `Put ${record.text.length} characters on the clipboard`;
    case 'document':
      return `Downloaded ${record.fileName}`;
  }
}

/** Copies and downloads through the browser, and logs the hand-offs that need a phone. */
export class BrowserHandoffs extends FakeHandoffs {
  constructor(private readonly logHandoff: (message: string) => void) {
    super();
  }

  override async copyText(text: string): Promise<void> {
    await navigator.clipboard.writeText(text);
    await super.copyText(text);
  }

  override async shareTextDocument(fileName: string, text: string): Promise<void> {
    const anchor = document.createElement('a');
    anchor.download = fileName;
    anchor.href = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }));
    anchor.click();
    URL.revokeObjectURL(anchor.href);
    await super.shareTextDocument(fileName, text);
  }

  protected override async recordHandoff(record: HandoffRecord): Promise<void> {
    this.logHandoff(describeHandoff(record));
  }
}
