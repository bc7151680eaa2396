import { AVATAR_PIXELS } from '@reelbout/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

const FILE_NAME = 'avatar.jpg';

/** Lets the user choose a photo, and gives it as a form to upload, or null if they back out. */
export async function pickAvatar(): Promise<FormData | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets) return null;
  const [photo] = assets;

  // A small JPEG uploads quickly, and the server reads no HEIC.
  const shortSide = photo.width < photo.height ? 'width' : 'height';
  const image = await ImageManipulator.manipulate(photo.uri)
    .resize({ [shortSide]: AVATAR_PIXELS })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });

  const form = new FormData();
  if (Platform.OS === 'web') form.append('file', await (await fetch(uri)).blob(), FILE_NAME);
  // React Native's FormData takes a file by its address.
  else form.append('file', { uri, name: FILE_NAME, type: 'image/jpeg' } as unknown as Blob);
  return form;
}
