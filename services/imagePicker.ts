import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker } from './types';

async function encodePng(uri: string, maxSidePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the size comes from the decoded image.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxSidePixels) {
    const size = image.width >= image.height ? { width: maxSidePixels } : { height: maxSidePixels };
    image = await context.resize(size).renderAsync();
  }

  const png = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  try {
    return await png.base64();
  } finally {
    png.delete();
  }
}

export const imagePicker: ImagePicker = {
  async pickPng(maxSidePixels) {
    // The system photo picker needs no permission. It copies the image into the cache.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    if (!asset) return null;

    try {
      return await encodePng(asset.uri, maxSidePixels);
    } finally {
      new File(asset.uri).delete();
    }
  },
};
