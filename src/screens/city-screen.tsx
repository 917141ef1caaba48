import type { ReactNode } from "react";
import { CityDetail } from "@/components/city/city-detail";
import { Screen } from "@/components/layout/screen";
import { CoverFallback } from "@/components/status/cover-fallback";
import type { ScreenProps } from "@/constants/routes";
import { useCity } from "@/hooks/city/useCity";

export function CityScreen({ route }: ScreenProps<"City">): ReactNode {
  const cityQuery = useCity(route.params.cityId);
  if (!cityQuery.data) return <CoverFallback query={cityQuery} />;

  return (
    <Screen isFullBleed>
      <CityDetail city={cityQuery.data} />
    </Screen>
  );
}
