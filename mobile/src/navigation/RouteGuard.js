import { ErrorBoundary, Header, ModuleDisabledState, NotAllowedState, Screen } from '../components';
import { useAccess } from '../hooks/useAccess';

/** Replaces a screen that the member's roles or the facility's modules exclude, however it was reached. */
export function RouteGuard({ route, children }) {
  const { isAllowed } = useAccess();
  if (isAllowed(route)) return <ErrorBoundary>{children}</ErrorBoundary>;
  return (
    <Screen>
      <Header title="Selasar" />
      {isAllowed({ modules: route.modules }) ? <NotAllowedState /> : <ModuleDisabledState />}
    </Screen>
  );
}
