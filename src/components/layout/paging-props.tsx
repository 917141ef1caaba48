import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { Banner } from "../status/banner";
import { LoadingIndicator } from "../status/loading-indicator";

export interface PagingProps {
  onEndReached?: () => void;
  ListFooterComponent?: ReactElement;
}

/** The props with which a virtualized list loads the next page of `query` as its end comes near. */
export function getPagingProps(t: TFunction, query: UseInfiniteQueryResult): PagingProps {
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const loadNextPage = (): void => void fetchNextPage({ cancelRefetch: false });
  if (!hasNextPage) return {};

  if (isFetchNextPageError && !isFetching) {
    const retryAction = { label: t("common.retry"), onPress: loadNextPage };
    return { ListFooterComponent: <Banner message={t("common.loadMoreFailed")} action={retryAction} /> };
  }
  return { onEndReached: isFetching ? undefined : loadNextPage, ListFooterComponent: <LoadingIndicator /> };
}
