// The hub. Its first route is where the app opens after sign-in.
import { HomeScreen } from '../../screens/employee/home/HomeScreen';

export const homeRoutes = [{ name: 'Home', getComponent: () => HomeScreen, path: 'home' }];
