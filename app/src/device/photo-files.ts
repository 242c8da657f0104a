import { File, Paths } from 'expo-file-system';

export interface Photo {
  id: string;
  uri: string;
}

/** The app's own copies of photos that wait to be sent. The picker's files are temporary. */
export interface PhotoFiles {
  keep(photo: Photo): Promise<void>;
  /** Asked for anew at each use, since iOS moves an app's folder when it updates. */
  keptUri(id: string): string;
  remove(id: string): Promise<void>;
  read(uri: string): Promise<ArrayBuffer>;
}

const keptFile = (id: string): File => new File(Paths.document, `photo-${id}`);

export const documentPhotoFiles: PhotoFiles = {
  keep: ({ id, uri }) => new File(uri).copy(keptFile(id), { overwrite: true }),
  keptUri: (id) => keptFile(id).uri,
  async remove(id) {
    const file = keptFile(id);
    if (file.exists) file.delete();
  },
  read: (uri) => new File(uri).arrayBuffer(),
};
