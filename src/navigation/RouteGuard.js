// Replaces a screen whose module is switched off, or which the employee's role may not open.
// The server enforces the same rules; this guard explains them without a request.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../components/common';
import { AccessDeniedState, ModuleOffState, PageLayout } from '../components/ui';
import { getModule, isModuleEnabled } from '../config/modules';
import { useGoHome } from '../hooks/useGoHome';
import { useHome } from '../hooks/useHome';

export const RouteGuard = ({ route, children }) => {
  const { t } = useTranslation();
  const homeQuery = useHome();
  const goHome = useGoHome();
  const home = homeQuery.data;
  const module = getModule(route.module);
  const title = module && t(`modules.${module.key}`);

  const renderPage = content => (
    <PageLayout title={title} scroll={false}>
      {content}
    </PageLayout>
  );

  if (!home) {
    return renderPage(<QueryContent query={homeQuery} />);
  }
  if (module && !isModuleEnabled(module, home)) {
    return renderPage(
      <ModuleOffState companyName={home.company.name} moduleName={title} onGoHome={goHome} />,
    );
  }
  if (!(route.roles ?? module.roles).includes(home.employee.role)) {
    return renderPage(<AccessDeniedState onGoHome={goHome} />);
  }
  return children;
};
