import { CREST_COLORS } from "@copaviva/core/brand";
import { hashText } from "@copaviva/core/lib";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { colors, fontStyles } from "@/theme";

type Props = {
  subject: { name: string; logoUrl?: string | null } | null | undefined;
  size?: number;
};

const TRAILING_YEAR = / \d{4}$/;

function getInitials(name: string): string {
  const words = name
    .replace(TRAILING_YEAR, "")
    .split(" ")
    .map((word) => [...word]);
  const [firstWord = []] = words;
  return (words.length > 1 ? [firstWord[0], words.at(-1)?.[0]] : firstWord.slice(0, 2))
    .join("")
    .toUpperCase();
}

/** A logo, or initials on a colour derived from the name. Blank for a team not yet decided. */
export function Crest({ subject, size = 28 }: Props): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  if (subject?.logoUrl) {
    return (
      <Image
        aria-hidden
        accessibilityLabel=""
        source={subject.logoUrl}
        contentFit="contain"
        style={{ ...shape, backgroundColor: colors.white }}
      />
    );
  }
  const backgroundColor = subject
    ? CREST_COLORS[hashText(subject.name) % CREST_COLORS.length]
    : colors.night[700];
  return (
    <View
      aria-hidden
      style={{ ...shape, backgroundColor, alignItems: "center", justifyContent: "center" }}
    >
      <Text
        allowFontScaling={false}
        style={{ ...fontStyles.bold, color: colors.white, fontSize: size * 0.38 }}
      >
        {subject && getInitials(subject.name)}
      </Text>
    </View>
  );
}
