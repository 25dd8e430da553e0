import type { ReactElement } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useServices } from "@/api";
import { useI18n } from "@/i18n";
import { copyText, shareText } from "@/lib/shareText";
import { colors } from "@/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";

/** `path` is a page of the app, and `message` goes before the link in a chat. */
export function ShareLinkPanel({ path, message }: { path: string; message: string }): ReactElement {
  const { t } = useI18n();
  const url = useServices().api.baseUrl + path;
  return (
    <View className="gap-4">
      <View accessible role="img" aria-label={t("common.qrCode")} className="self-center">
        <QRCode value={url} size={168} color={colors.night[950]} />
      </View>
      <AppText
        selectable
        testID="share-url"
        variant="caption"
        color="muted"
        className="text-center"
      >
        {url}
      </AppText>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="secondary"
          label={t("common.copyLink")}
          onPress={() => void copyText(url)}
        />
        <Button
          className="flex-1"
          label={t("common.share")}
          onPress={() => void shareText(`${message}\n${url}`)}
        />
      </View>
    </View>
  );
}
