import type { ReactNode } from "react";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { AppText } from "../layout/app-text";

interface Props {
  message: string;
}

/** A phone's screen reader does not speak an alert when it appears, so this also announces it. */
export function ErrorText({ message }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <AppText variant="caption" color="error" role="alert">
      {message}
    </AppText>
  );
}
