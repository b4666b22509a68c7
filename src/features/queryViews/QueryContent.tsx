import type { ReactNode } from 'react';

import { ScreenContent } from '../../components';
import { QueryFallback, type QueryState, StaleDataBanner } from './QueryStatus';

type QueryContentProps<Data> = {
  query: QueryState & { data: Data | undefined };
  children: (data: Data) => ReactNode;
};

/** The scrolling body of a screen, with the loading, error and offline states of `query`. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  return (
    <ScreenContent>
      {query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <>
          <StaleDataBanner query={query} />
          {children(query.data)}
        </>
      )}
    </ScreenContent>
  );
}
