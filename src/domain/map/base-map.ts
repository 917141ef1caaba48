/** Google's map of mainland China uses GCJ-02, hundreds of meters from the WGS-84 of fixes, pins and overlays. */
export function isBaseMapAligned(countryCode: string): boolean {
  return countryCode !== "CN";
}
