export interface TripRow {
  id: string;
  userId: string;
  revision: number;
  updatedAtMs: number;
  /** The trip and its stops as JSON, since they are read and replaced as a unit. Null for a tombstone. */
  document: string | null;
}

export interface TripTables {
  trips: TripRow;
}
