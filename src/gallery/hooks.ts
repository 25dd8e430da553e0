import { useMutation } from "@tanstack/react-query";
import { create } from "zustand";
import { refreshQueries, sendRequest, useOwnerId, useServices } from "@/api";
import { useChampionship } from "@/championship";
import { createId } from "@/lib/createId";
import { prepareImageUpload } from "@/lib/images";

export type PhotoUpload = {
  id: string;
  queueKey: string;
  uri: string;
  progress: number;
  error: Error | null;
};

// Outside the component, so that uploads continue and stay listed when the user changes tab.
const useUploadStore = create<{ uploads: PhotoUpload[] }>(() => ({ uploads: [] }));

function updateUpload(id: string, patch: Partial<PhotoUpload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...patch } : upload)),
  }));
}

export function dismissUpload(id: string): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
  }));
}

export function usePhotoUploads(): {
  uploads: PhotoUpload[];
  addPhotos: (uris: string[]) => void;
  startUpload: (upload: PhotoUpload) => void;
} {
  const { api } = useServices();
  const { id: championshipId } = useChampionship();
  const queueKey = `${useOwnerId()} ${championshipId}`;
  const allUploads = useUploadStore((store) => store.uploads);

  const { mutate } = useMutation({
    // A shared scope runs uploads one at a time, which bounds memory and suits a slow connection.
    scope: { id: "photo-uploads" },
    async mutationFn({ id, uri }: PhotoUpload) {
      const file = await prepareImageUpload(uri, "photo");
      await sendRequest(
        api,
        "uploadPhoto",
        { championshipId, id, file },
        { onUploadProgress: (progress) => updateUpload(id, { progress }) },
      );
    },
    onError: (error, { id }) => updateUpload(id, { error }),
    onSuccess(_result, { id }) {
      dismissUpload(id);
      void refreshQueries(championshipId);
    },
  });

  function startUpload(upload: PhotoUpload): void {
    updateUpload(upload.id, { error: null, progress: 0 });
    mutate(upload);
  }

  function addPhotos(uris: string[]): void {
    const added = uris.map((uri) => ({ id: createId(), queueKey, uri, progress: 0, error: null }));
    useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, ...added] }));
    added.forEach(startUpload);
  }

  return {
    uploads: allUploads.filter((upload) => upload.queueKey === queueKey),
    addPhotos,
    startUpload,
  };
}
