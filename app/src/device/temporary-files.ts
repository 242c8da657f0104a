import Constants from 'expo-constants';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** These are the folders that the libraries write to. None of them ever empties its own. */
export async function clearTemporaryFiles(): Promise<void> {
  const folders = [
    new Directory(Paths.cache, 'ImageManipulator'),
    new Directory(Paths.cache, 'Print'),
    ...pickerFolders(),
  ];
  for (const folder of folders) {
    if (folder.exists) folder.delete();
  }
}

// The picker's own `clean` misses Android's camera originals, and asks for a permission up to Android 10.
function pickerFolders(): Directory[] {
  if (Platform.OS === 'ios') {
    return [new Directory(Paths.document.parentDirectory, 'tmp', 'react-native-image-crop-picker')];
  }
  const external = `file:///sdcard/Android/data/${Constants.expoConfig?.android?.package}`;
  return [
    new Directory(Paths.cache, 'react-native-image-crop-picker'),
    new Directory(external, 'files', 'Pictures'),
    new Directory(external, 'cache', 'temp'),
  ];
}
