import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { Tabs } from "expo-router";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui";
import { useI18n } from "@/i18n";
import { fontStyles, usePalette } from "@/theme";

const TAB_BAR_HEIGHT = 62;

function createTabOptions(
  title: string,
  icon: "trophy" | "compass" | "star" | "person",
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={22}
        color={focused ? "action" : "muted"}
      />
    ),
  };
}

export function HomeTabs(): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarActiveTintColor: palette.action,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: [fontStyles.semibold, { fontSize: 11, lineHeight: 16 }],
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          borderTopWidth: 0,
          backgroundColor: palette.canvas,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t("home.tab"), "trophy")} />
      <Tabs.Screen name="discover" options={createTabOptions(t("discovery.title"), "compass")} />
      <Tabs.Screen name="following" options={createTabOptions(t("following.title"), "star")} />
      <Tabs.Screen name="profile" options={createTabOptions(t("profile.title"), "person")} />
    </Tabs>
  );
}
