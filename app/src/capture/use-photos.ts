import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../account/use-account';
import type { Photo } from '../device/photo-files';
import type { PhotoSource, PickProblem } from '../device/photo-picker';
import { useDevice } from '../device/use-device';

export interface CapturePhotos {
  captureId: string;
  photos: Photo[];
  problem: PickProblem | null;
  add(source: PhotoSource): Promise<void>;
  remove(photo: Photo): void;
  removeAll(): void;
  /** From here on the photos belong to a run, so closing the screen leaves them on the server. */
  handOver(): void;
}

/** The photos of a capture that is being put together. What the learner drops is deleted from the server. */
export function usePhotos(): CapturePhotos {
  const { photoPicker, newId } = useDevice();
  const { uploads } = useAccount();
  const [captureId] = useState(newId);
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [problem, setProblem] = useState<PickProblem | null>(null);
  const isHandedOver = useRef(false);

  useEffect(
    () => () => {
      if (!isHandedOver.current) uploads.removeFrom(captureId, 0);
    },
    [uploads, captureId],
  );

  async function add(source: PhotoSource): Promise<void> {
    setProblem(null);
    const outcome = await photoPicker.pick(source);
    if (outcome.status === 'picked') setPhotos([...photos, { id: newId(), uri: outcome.uri }]);
    else if (outcome.status !== 'cancelled') setProblem(outcome.status);
  }

  function remove(photo: Photo): void {
    // The photos after it move up, and are sent again to their new places.
    uploads.removeFrom(captureId, photos.indexOf(photo));
    setPhotos(photos.filter((other) => other !== photo));
  }

  function removeAll(): void {
    uploads.removeFrom(captureId, 0);
    setPhotos([]);
  }

  function handOver(): void {
    isHandedOver.current = true;
  }

  return { captureId, photos, problem, add, remove, removeAll, handOver };
}
