import { PagedList } from './paged-list';
import { QueryView } from './query-view';
import { StateView } from './state-view';

/** A PagedList of `query` with all its states. `empty` is the props of the StateView that replaces an empty list. */
export const QueryList = ({ query, empty, skeleton, ...listProps }) => (
  <QueryView query={query} skeleton={skeleton}>
    {(items) => (items.length > 0 ? <PagedList query={query} {...listProps} /> : <StateView {...empty} />)}
  </QueryView>
);
