interface Hall<Exhibit> {
  /** Null for the exhibits that belong to no hall. */
  name: string | null;
  exhibits: Exhibit[];
}

/** Keeps the order of `exhibits`: a hall takes the position of its first exhibit. */
export function groupByHall<Exhibit extends { hallName: string | null }>(exhibits: Exhibit[]): Hall<Exhibit>[] {
  const hallNames = new Set(exhibits.map((exhibit) => exhibit.hallName));
  return Array.from(hallNames, (name) => ({ name, exhibits: exhibits.filter((exhibit) => exhibit.hallName === name) }));
}
