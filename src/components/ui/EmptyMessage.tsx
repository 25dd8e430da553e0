import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";

type Props = { icon: IconName; title: string; message?: string; action?: ButtonProps | false };

export function EmptyMessage({ icon, title, message, action }: Props): ReactElement {
  return (
    <View className="items-center gap-3 px-5 py-8">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={30} color="action" />
      </View>
      <AppText variant="header" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" className="max-w-80 text-center">
          {message}
        </AppText>
      ) : null}
      {action && <Button className="mt-2 min-w-48" {...action} />}
    </View>
  );
}
