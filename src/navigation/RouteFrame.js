// Wraps every screen: supplies the banner under its header and applies its route's guards.
import { useMemo, useState } from 'react';

import { ConnectionBanner, PrivateScreen } from '../components/common';
import { PageBannerContext } from '../components/ui';
import { ScreenStatusContext } from '../context/ScreenStatusContext';
import { RouteGuard } from './RouteGuard';

export const RouteFrame = ({ route, children }) => {
  const [status, setStatus] = useState({});
  const banner = useMemo(() => <ConnectionBanner {...status} />, [status]);
  const isGuarded = Boolean(route.module || route.roles);
  const content = isGuarded ? <RouteGuard route={route}>{children}</RouteGuard> : children;

  return (
    <ScreenStatusContext value={setStatus}>
      <PageBannerContext value={banner}>
        {route.isPrivate ? <PrivateScreen>{content}</PrivateScreen> : content}
      </PageBannerContext>
    </ScreenStatusContext>
  );
};
