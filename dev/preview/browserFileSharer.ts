import type { FileSharer } from '../../src/platform/device';

export const browserFileSharer: FileSharer = {
  async shareCsv(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
