import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { keepMedia } from './files';
import { newId } from './ids';

export type KeptPhoto = { fileName: string; width: number; height: number };

type Keeping = { longestSide?: number; transparent?: boolean };

/** Scales a photo down and keeps it in app storage. Encoding it anew also drops its location. */
export async function keepPhoto(
  uri: string,
  { longestSide = 2048, transparent = false }: Keeping = {},
): Promise<KeptPhoto> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > longestSide) {
    const size = image.width >= image.height ? { width: longestSide } : { height: longestSide };
    image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  }
  const saved = await image.saveAsync(
    transparent ? { format: SaveFormat.PNG } : { format: SaveFormat.JPEG, compress: 0.85 },
  );
  const fileName = `${newId()}.${transparent ? 'png' : 'jpg'}`;
  await keepMedia(saved.uri, fileName);
  return { fileName, width: saved.width, height: saved.height };
}

/** The system's picker needs no permission: the app sees only what the user picks. null when cancelled. */
export async function pickPhoto(keeping?: Keeping): Promise<KeptPhoto | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] ? keepPhoto(assets[0].uri, keeping) : null;
}
