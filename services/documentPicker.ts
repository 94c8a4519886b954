import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from './types';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Android disables files whose MIME type it does not know, so the caller validates the content.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const copy = new File(asset.uri);
    return {
      name: asset.name,
      // `asset.size` is undefined when an Android document provider omits it.
      byteCount: copy.size,
      readBytes: () => copy.bytes(),
      async deleteCopy() {
        if (copy.exists) copy.delete();
      },
    };
  },
};
