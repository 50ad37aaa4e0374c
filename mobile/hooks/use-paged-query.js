import { useInfiniteQuery } from '@tanstack/react-query';

const selectItems = ({ pages }) => pages.flatMap((page) => page.items);

/**
 * Reads a route that returns `{ items, nextCursor }`. `data` is the items of all loaded pages.
 * @param {{ queryKey: unknown[], fetchPage: (options: { cursor?: string, signal: AbortSignal }) => Promise<object> }} options
 */
export const usePagedQuery = ({ fetchPage, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectItems,
    ...options,
  });
