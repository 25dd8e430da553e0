import { announcementInput, type AnnouncementView } from "@copaviva/core/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useApiMutation } from "@/api";
import { useChampionship, useChampionshipQuery } from "@/championship";
import {
  FormBody,
  FormCard,
  FormTextField,
  QueryView,
  Screen,
  SubmitButton,
  useDiscardConfirmation,
} from "@/components/ui";
import { LOCALIZED_ISSUES, useI18n } from "@/i18n";

function AnnouncementForm({
  announcement,
}: {
  announcement: AnnouncementView | undefined;
}): ReactElement {
  const { t } = useI18n();
  const { id: championshipId } = useChampionship();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(announcementInput, LOCALIZED_ISSUES),
    defaultValues: announcement ?? { title: "", body: "" },
  });
  const leaveScreen = useDiscardConfirmation(useFormState({ control }).isDirty);
  const onSuccess = (): void => leaveScreen(`/championship/${championshipId}?tab=board`);
  const post = useApiMutation("postAnnouncement", { onSuccess });
  const update = useApiMutation("updateAnnouncement", { onSuccess });
  return (
    <FormBody>
      <FormCard>
        <FormTextField control={control} name="title" label={t("board.titleField")} />
        <FormTextField
          multiline
          control={control}
          name="body"
          label={t("board.bodyField")}
          hint={announcement ? undefined : t("board.audience")}
        />
        <SubmitButton
          mutation={announcement ? update : post}
          label={t(announcement ? "common.save" : "board.post")}
          onPress={handleSubmit((values) =>
            announcement
              ? update.submit({ announcementId: announcement.id, ...values })
              : post.submit({ championshipId, ...values }),
          )}
        />
      </FormCard>
    </FormBody>
  );
}

export function AnnouncementScreen({ announcementId }: { announcementId?: string }): ReactElement {
  const { t } = useI18n();
  return (
    <Screen title={t(announcementId ? "board.edit" : "board.compose")}>
      <QueryView query={useChampionshipQuery("listAnnouncements")}>
        {({ items }) => (
          <AnnouncementForm announcement={items.find(({ id }) => id === announcementId)} />
        )}
      </QueryView>
    </Screen>
  );
}
