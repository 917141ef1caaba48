interface SpotRoute {
  spotIds: string[];
}

/** `routeSpots` are in walking order. Without a route, they are all of `spots`. */
export function splitSpotsByRoute<Spot extends { id: string }>(
  spots: Spot[],
  route: SpotRoute | undefined,
): { routeSpots: Spot[]; otherSpots: Spot[] } {
  if (!route) return { routeSpots: spots, otherSpots: [] };
  return {
    routeSpots: [...new Set(route.spotIds)].flatMap((spotId) => spots.find(({ id }) => id === spotId) ?? []),
    otherSpots: spots.filter(({ id }) => !route.spotIds.includes(id)),
  };
}

/** Numbers the spots in walking order. Those off the route follow, with no number. */
export function numberSpots<Spot extends { id: string; order: number }>(
  spots: Spot[],
  route: SpotRoute | undefined,
): (Spot & { number: number | null })[] {
  if (!route) return spots.map((spot) => ({ ...spot, number: spot.order }));

  const { routeSpots, otherSpots } = splitSpotsByRoute(spots, route);
  return [
    ...routeSpots.map((spot, index) => ({ ...spot, number: index + 1 })),
    ...otherSpots.map((spot) => ({ ...spot, number: null })),
  ];
}
