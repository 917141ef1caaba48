import { useTranslation } from "react-i18next";
import type { ValidationMessages } from "@/domain/trip/trip-limits";

export function useValidationMessages(): ValidationMessages {
  const { t } = useTranslation();
  return {
    nameRequired: t("trips.errors.nameRequired"),
    formatTooLong: (maxLength) => t("trips.errors.tooLong", { maxLength }),
  };
}
