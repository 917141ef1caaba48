export type SqlValue = string | number | null;

/** The subset of expo-sqlite's asynchronous API that repositories use. */
export interface SqlConnection {
  execAsync: (source: string) => Promise<void>;
  runAsync: (source: string, params: SqlValue[]) => Promise<{ changes: number }>;
  getFirstAsync: <Row>(source: string, params: SqlValue[]) => Promise<Row | null>;
  getAllAsync: <Row>(source: string, params: SqlValue[]) => Promise<Row[]>;
}
