import { Header } from './Header';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

/**
 * For a screen whose header needs its data. Renders `children(data)`, which is the whole Screen and includes a
 * StaleDataNotice, or else a Screen with `title` and the loading or error state.
 */
export function QueryScreen({ query, title, isModal, skeleton, children }) {
  if (query.data !== undefined && query.error?.status !== 403) return children(query.data);
  return (
    <Screen>
      <Header title={title} isModal={isModal} />
      <QueryView query={query} skeleton={skeleton} />
    </Screen>
  );
}
