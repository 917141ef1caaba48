import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StoryLibrary } from "@/components/drive/story-library";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import type { ScreenProps } from "@/constants/routes";

export function StoryLibraryScreen({ route }: ScreenProps<"StoryLibrary">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("drive.library")} />}>
      <StoryLibrary key={route.params.category} initialCategory={route.params.category} />
    </Screen>
  );
}
