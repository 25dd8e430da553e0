import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useI18n } from "@/i18n";
import { KeyboardAvoidingView } from "@/lib/keyboard";
import { Surface } from "@/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { ToastHost } from "./ToastHost";

const ANIMATION_MS = 200;

const styles = StyleSheet.create({ modal: { margin: 0 }, container: { flex: 1 } });

type Props = {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Called once the sheet is gone. iOS cannot present another sheet or picker before that. */
  onClosed?: () => void;
  children: ReactNode;
};

/** Its children are mounted only while it is open, so a form inside starts fresh each time. */
export function Sheet({ isOpen, title, onClose, onClosed, children }: Props): ReactElement | null {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  // The last open content stays during the closing animation.
  const [content, setContent] = useState<Pick<Props, "title" | "children"> | null>(null);
  if (isOpen && (content?.title !== title || content.children !== children))
    setContent({ title, children });
  if (!content) return null;

  return (
    <Modal
      isVisible={isOpen}
      aria-label={content.title}
      style={styles.modal}
      customBackdrop={<View className="flex-1 bg-black" />}
      onBackButtonPress={onClose}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      useNativeDriver={Platform.OS !== "web"}
      useNativeDriverForBackdrop={Platform.OS !== "web"}
      {...(onClosed &&
        (Platform.OS === "ios" ? { onDismiss: onClosed } : { onModalHide: onClosed }))}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="grow"
          style={{ minHeight: insets.top + 24 }}
        />
        <Surface
          tone="light"
          onAccessibilityEscape={onClose}
          className="w-full max-w-column shrink self-center rounded-t-sheet bg-card"
        >
          <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />
          <View className="flex-row items-center gap-2 py-1 pl-5 pr-2">
            <AppText role="heading" aria-level={2} variant="header" className="flex-1">
              {content.title}
            </AppText>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 pb-5"
            style={{ marginBottom: insets.bottom }}
          >
            {content.children}
          </ScrollView>
        </Surface>
      </KeyboardAvoidingView>
      {/* A native modal covers the app's own toasts. */}
      {isOpen && <ToastHost />}
    </Modal>
  );
}
