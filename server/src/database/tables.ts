/** The intersection of each module's table types. */
export type Tables = Record<never, never>;
