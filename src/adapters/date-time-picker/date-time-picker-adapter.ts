import type { Language } from "@/constants/languages";

export type PickerMode = "date" | "time";

/** The picker is open while it is mounted, either inline or as a dialog. */
export interface DateTimePickerProps {
  mode: PickerMode;
  /** YYYY-MM-DD or HH:mm, with no time zone. */
  value: string;
  /** For screen readers. */
  label: string;
  language: Language;
  is24Hour: boolean;
  isDark: boolean;
  accentColor: string;
  onChange: (value: string) => void;
  /** The picker has finished, and must be unmounted. */
  onClose: () => void;
}
