import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { IconButton } from "../form/icon-button";
import { CoverHeader } from "../layout/cover-header";
import { Screen } from "../layout/screen";
import { ScrollContent } from "../layout/scroll-content";

/** The scroll offset at which the heading reaches the header on a small phone. */
const OPAQUE_HEADER_OFFSET = 56;

interface Props {
  children: ReactNode;
  footer?: ReactNode;
}

export function MembershipLayout({ children, footer }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const closeButton = (
    <IconButton variant="floating" icon="close" label={t("common.close")} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen isFullBleed hasMiniPlayer={false} footer={footer}>
      <CoverHeader
        title={t("membership.title")}
        isOpaque={isHeaderOpaque}
        hasBackButton={false}
        actions={closeButton}
      />
      <ScrollContent
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsHeaderOpaque(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)}
      >
        {children}
      </ScrollContent>
    </Screen>
  );
}
