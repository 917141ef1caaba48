import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Spot } from "@/api/types";
import { findExhibitsByNumber, isNumberPrefix } from "@/domain/museum/exhibit-number";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { joinCaption } from "@/utils/format";
import { AppText } from "../layout/app-text";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";
import { Thumbnail } from "../layout/thumbnail";
import { Keypad } from "./keypad";

/** The catalog's limit for `exhibitNumber`. */
const MAX_DIGIT_COUNT = 20;
const EMPTY_DISPLAY = "– – –";

interface Props {
  exhibits: Spot[];
  onSelect: (exhibit: Spot) => void;
}

/** Finds an exhibit by the number on its label, with no request. */
export function ExhibitLookup({ exhibits, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const [digits, setDigits] = useState("");
  const matches = findExhibitsByNumber(exhibits, digits);
  const onlyMatch = matches.length === 1 ? matches[0] : undefined;
  const errorMessage = isNumberPrefix(exhibits, digits) ? null : t("museum.keypad.noMatch", { digits });
  const hint = t(digits === "" ? "museum.keypad.hint" : "museum.keypad.incomplete");

  useAnnouncement(onlyMatch?.name ?? errorMessage);

  return (
    <>
      <AppText
        variant="title"
        color={digits === "" ? "outline" : "onSurface"}
        aria-hidden={digits === ""}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={styles.display}
      >
        {digits || EMPTY_DISPLAY}
      </AppText>
      <View style={styles.result}>
        {matches.length === 0 ? (
          <AppText color={errorMessage ? "error" : "onSurfaceVariant"} style={styles.message}>
            {errorMessage ?? hint}
          </AppText>
        ) : (
          <RowGroup>
            {matches.map((exhibit) => (
              <ListRow
                key={exhibit.id}
                title={exhibit.name}
                caption={joinCaption(
                  t("museum.exhibitNumber", { number: exhibit.exhibitNumber ?? digits }),
                  exhibit.hallName,
                )}
                leading={<Thumbnail url={exhibit.thumbnailUrl} />}
                hasChevron
                onPress={() => onSelect(exhibit)}
              />
            ))}
          </RowGroup>
        )}
      </View>
      <Keypad
        onDigitPress={(digit) => setDigits((typedDigits) => (typedDigits + digit).slice(0, MAX_DIGIT_COUNT))}
        onDeletePress={() => setDigits((typedDigits) => typedDigits.slice(0, -1))}
        onPlayPress={onlyMatch && (() => onSelect(onlyMatch))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  display: { textAlign: "center", fontSize: 44, lineHeight: 52, letterSpacing: 2, fontVariant: ["tabular-nums"] },
  // As tall as one row, so that the sheet keeps its height when a match appears.
  result: { minHeight: 78, justifyContent: "center" },
  message: { textAlign: "center" },
});
