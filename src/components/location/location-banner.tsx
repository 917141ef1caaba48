import type { ReactNode } from "react";
import { useLocationIssue } from "@/hooks/location/useLocationIssue";
import { Banner } from "../status/banner";
import { ForegroundOnlyBanner } from "./foreground-only-banner";

/** Names what limits location, with the way to change it. Renders nothing when location is unrestricted. */
export function LocationBanner(): ReactNode {
  const issue = useLocationIssue();
  if (!issue) return <ForegroundOnlyBanner />;

  return (
    <Banner
      tone="warning"
      icon={issue.kind === "approximate" ? "map-marker-radius-outline" : "map-marker-off-outline"}
      message={issue.message}
      action={issue.action}
    />
  );
}
