import type { SharingService } from '@/services/device/types';

function downloadFile(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

function downloadText(text: string, fileName: string): void {
  downloadFile(URL.createObjectURL(new Blob([text])), fileName);
}

/** Downloads what a phone would share. A PDF arrives as the HTML that the phone would print. */
export const browserSharing: SharingService = {
  shareText: async (text) => downloadText(text, 'Pegwise.txt'),
  async shareFile(uri) {
    const [href, encodedFileName] = uri.split('#');
    downloadFile(href, decodeURIComponent(encodedFileName));
  },
  sharePdf: async ({ html, fileName }) => downloadText(html, `${fileName}.html`),
};
