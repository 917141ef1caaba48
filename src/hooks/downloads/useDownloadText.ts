import { useTranslation } from "react-i18next";
import type { Download } from "@/atoms/download-atoms";
import { LANGUAGES } from "@/constants/languages";
import { getStateDetail } from "@/domain/download/download-state";
import { joinCaption } from "@/utils/format";
import { useFormatters } from "../app/useFormatters";

interface DownloadText {
  /** "Waiting for a connection". */
  status: string;
  /** A sentence or two on what happens next. */
  message: string;
  /** "4.2 MB · English". */
  contents: string;
}

export function useDownloadText(download: Download): DownloadText {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { area, bytesTotal, isFreePartOnly } = download;

  const detail = getStateDetail(download);
  const failure = download.status === "failed" ? download.failure : null;
  const size = failure?.reason === "space" ? formatBytes(failure.missingBytes) : "";
  const narrationLanguage = LANGUAGES.find((language) => language === area.introTrack.language);

  return {
    status: t(`downloads.status.${detail}`, { size }),
    message: t(`downloads.messages.${detail === "done" && isFreePartOnly ? "doneFreePart" : detail}`, { size }),
    contents: joinCaption(formatBytes(bytesTotal), narrationLanguage && t(`downloads.languages.${narrationLanguage}`)),
  };
}
