import type { CopyFiles } from '@/services/share/copyFiles';

/** Long enough for any browser to have begun the download. */
const DOWNLOAD_MS = 60_000;

export const copyFiles: CopyFiles = {
  async offer(name, parts) {
    const href = URL.createObjectURL(new Blob(parts, { type: 'text/csv;charset=utf-8' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  },

  pick: () =>
    new Promise((resolve) => {
      // Safari sends no event to an input that is outside the page.
      const input = document.body.appendChild(document.createElement('input'));
      Object.assign(input, { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        input.remove();
        resolve(input.files?.[0] ?? null);
      };
      input.click();
    }),

  async erase() {},
};
