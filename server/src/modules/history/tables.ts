export interface HistoryTables {
  historyEntries: {
    userId: string;
    id: string;
    revision: number;
    /** A HistoryEntry as JSON. */
    document: string;
  };
}
