import { useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from "@tanstack/react-query";

interface PagedQueryOptions<Page, Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page>;
  getItems: (page: Page) => Item[];
  isEnabled?: boolean;
}

/** Follows the API's `nextCursor`. `data` holds the items of all loaded pages. */
export function usePagedQuery<Page extends { nextCursor: string | null }, Item>({
  queryKey,
  fetchPage,
  getItems,
  isEnabled = true,
}: PagedQueryOptions<Page, Item>): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery<Page, Error, Item[], QueryKey, string | undefined>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(getItems),
    enabled: isEnabled,
  });
}
