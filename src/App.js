// The root component. `platform` supplies the device's capabilities; see src/platform.
// Metro defers named imports to their first use, but i18next must start before any useTranslation().
import './i18n';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { useDeepLinks } from './navigation/useDeepLinks';

const App = ({ platform }) => {
  const { pendingRoutes, onRouteOpened } = useDeepLinks();
  return (
    <AppProviders platform={platform}>
      <RootNavigator pendingRoutes={pendingRoutes} onRouteOpened={onRouteOpened} />
    </AppProviders>
  );
};

export default App;
