import type { DocumentPicker, ImagePicker } from '@/services/types';

/** Resolves to null if the user cancels. */
function pickFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await pickFile('');
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      // A file input makes no copy.
      deleteCopy: async () => undefined,
    };
  },
};

export const browserImagePicker: ImagePicker = {
  async pickPng(maxSidePixels) {
    const file = await pickFile('image/*');
    if (!file) return null;

    const image = await createImageBitmap(file);
    const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(image.width * scale));
    canvas.height = Math.max(1, Math.round(image.height * scale));
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
  },
};
