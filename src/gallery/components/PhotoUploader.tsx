import { LIMITS } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { View } from "react-native";
import { getErrorMessage, reportError } from "@/api";
import { AppText, Button, Card, Crest, IconButton, ProgressBar } from "@/components/ui";
import { useI18n } from "@/i18n";
import { pickImages } from "@/lib/images";
import { dismissUpload, usePhotoUploads } from "../hooks";

export function PhotoUploader({ photoCount }: { photoCount: number }): ReactElement {
  const { t } = useI18n();
  const { uploads, addPhotos, startUpload } = usePhotoUploads();
  const remainingCount = LIMITS.photos - photoCount - uploads.length;
  return (
    <>
      <Button
        needsConnection
        variant="dashed"
        icon="add"
        disabled={remainingCount <= 0}
        label={t("gallery.add", { current: photoCount, limit: LIMITS.photos })}
        onPress={() => void pickImages(remainingCount).then(addPhotos, reportError)}
      />
      {uploads.map((upload) => (
        <Card key={upload.id} className="flex-row items-center">
          <Crest subject={{ name: "", logoUrl: upload.uri }} size={44} />
          {upload.error ? (
            <>
              <AppText role="alert" variant="caption" color="negative" className="flex-1">
                {getErrorMessage(upload.error)}
              </AppText>
              <IconButton
                variant="filled"
                icon="refresh"
                label={t("common.retry")}
                onPress={() => startUpload(upload)}
              />
              <IconButton
                icon="close"
                label={t("common.discard")}
                onPress={() => dismissUpload(upload.id)}
              />
            </>
          ) : (
            <View className="flex-1 gap-2">
              <AppText variant="caption" color="muted">
                {t("gallery.uploading")}
              </AppText>
              <ProgressBar label={t("gallery.uploading")} fraction={upload.progress} />
            </View>
          )}
        </Card>
      ))}
    </>
  );
}
