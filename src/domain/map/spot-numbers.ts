/** Numbers the spots in walking order. Those off the route follow, with no number. */
export function numberSpots<Spot extends { id: string; order: number }>(
  spots: Spot[],
  route: { spotIds: string[] } | undefined,
): (Spot & { number: number | null })[] {
  if (!route) return spots.map((spot) => ({ ...spot, number: spot.order }));

  const routeSpots = [...new Set(route.spotIds)].flatMap((spotId) => spots.find(({ id }) => id === spotId) ?? []);
  const otherSpots = spots.filter(({ id }) => !route.spotIds.includes(id));
  return [
    ...routeSpots.map((spot, index) => ({ ...spot, number: index + 1 })),
    ...otherSpots.map((spot) => ({ ...spot, number: null })),
  ];
}
