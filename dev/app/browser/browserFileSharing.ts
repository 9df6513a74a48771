import type {FileSharing} from '@/adapters/fileSharing/types';

import {fetchObjectUrl} from './fetchObjectUrl';

/** Downloads the file instead of opening a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({name, mimeType, content}) {
    const link = document.createElement('a');
    link.download = name;
    link.href =
      typeof content === 'string'
        ? URL.createObjectURL(new Blob([content], {type: mimeType}))
        : await fetchObjectUrl(content);
    link.click();
  },
};
