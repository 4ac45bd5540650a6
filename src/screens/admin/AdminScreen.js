// The admin console: a scrolling tab bar above the selected tab, which alone is mounted.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminTabContext } from '../../components/admin/AdminTabGuard';
import { DiscardChangesSheet, NotFoundState } from '../../components/common';
import { ModuleOffState, PageLayout, ScrollingTabBar } from '../../components/ui';
import { useGoHome } from '../../hooks/useGoHome';
import { useHome } from '../../hooks/useHome';
import { ADMIN_TABS } from './adminTabs';

export const AdminScreen = ({ navigation, route }) => {
  const { t } = useTranslation('admin');
  const { badges, company, modules } = useHome().data;
  const goHome = useGoHome();
  const [isDirty, setIsDirty] = useState(false);
  const [blockedKey, setBlockedKey] = useState(null);

  const tabs = ADMIN_TABS.filter(({ module }) => !module || modules.includes(module));
  const selectedKey = route.params?.tab ?? tabs[0].key;
  const selectedTab = ADMIN_TABS.find(({ key }) => key === selectedKey);

  const openTab = key => {
    setBlockedKey(null);
    navigation.setParams({ tab: key });
  };

  const renderTab = () => {
    if (!selectedTab) {
      return <NotFoundState />;
    }
    if (!tabs.includes(selectedTab)) {
      const moduleName = t(`moduleSwitches.${selectedTab.module}.name`);
      return (
        <ModuleOffState companyName={company.name} moduleName={moduleName} onGoHome={goHome} />
      );
    }
    const Tab = selectedTab.getComponent();
    return <Tab />;
  };

  const tabBar = (
    <ScrollingTabBar
      options={tabs.map(({ key, badge }) => ({
        value: key,
        label: t(`tabs.${key}`),
        badgeCount: badges[badge],
      }))}
      value={selectedKey}
      onChange={key => (isDirty && key !== selectedKey ? setBlockedKey(key) : openTab(key))}
    />
  );

  return (
    <PageLayout title={t('common:modules.admin')} tabs={tabBar} scroll={false}>
      <AdminTabContext value={setIsDirty}>{renderTab()}</AdminTabContext>
      <DiscardChangesSheet
        visible={blockedKey !== null}
        onConfirm={() => openTab(blockedKey)}
        onDismiss={() => setBlockedKey(null)}
      />
    </PageLayout>
  );
};
