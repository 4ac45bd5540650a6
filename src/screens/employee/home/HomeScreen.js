// The hub: the company's header, the employee's figures, a tile per module and who is away.
import { useTranslation } from 'react-i18next';

import { UnreadAnnouncementCard } from '../../../components/announcement/UnreadAnnouncementCard';
import { QueryContent } from '../../../components/common';
import { SetupChecklist } from '../../../components/company/SetupChecklist';
import { AwayThisWeek } from '../../../components/home/AwayThisWeek';
import { BrandHeader } from '../../../components/home/BrandHeader';
import { HomeLayout } from '../../../components/home/HomeLayout';
import { HomeSkeleton } from '../../../components/home/HomeSkeleton';
import { ModuleGrid } from '../../../components/home/ModuleGrid';
import { ProfileButton } from '../../../components/home/ProfileButton';
import { SummaryCard, listSummaryCells } from '../../../components/home/SummaryCard';
import { NotificationBell } from '../../../components/notification/NotificationBell';
import { RefusedItemNotices } from '../../../components/outbox/RefusedItemNotices';
import { SignOutButton } from '../../../components/profile/SignOutButton';
import { PageLayout } from '../../../components/ui';
import { FollowUpLink } from '../../../components/whistle/FollowUpLink';
import { useLogoUri } from '../../../hooks/useCompany';
import { useHomeScreenQuery } from '../../../hooks/useHome';
import { useOnboardingRedirect } from '../../../hooks/useOnboardingRedirect';

export const HomeScreen = () => {
  const { t } = useTranslation('home');
  const query = useHomeScreenQuery();
  const home = query.data;
  const logoUri = useLogoUri(home?.company.logoUrl);
  useOnboardingRedirect(home);

  if (!home) {
    // Profile cannot be reached from here, so a failed load offers Sign out itself.
    return (
      <PageLayout leading="none" scroll={false} footer={query.isError && <SignOutButton />}>
        <QueryContent query={query} skeleton={<HomeSkeleton />} errorTitle={t('errorTitle')} />
      </PageLayout>
    );
  }

  const { company, employee, today } = home;
  const hasSummary = listSummaryCells(home).length > 0;
  const header = (
    <>
      <BrandHeader
        companyName={company.name}
        logoUri={logoUri}
        fullName={employee.fullName}
        today={today}
        hasOverlap={hasSummary}
      >
        <NotificationBell hasUnread={home.summary.hasUnreadNotifications} />
        <ProfileButton fullName={employee.fullName} />
      </BrandHeader>
      {hasSummary && <SummaryCard home={home} />}
    </>
  );

  return (
    <HomeLayout header={header} onRefresh={query.refetch}>
      <RefusedItemNotices modules={home.modules} />
      {home.summary.setup && <SetupChecklist progress={home.summary.setup} employee={employee} />}
      {home.summary.announcements && (
        <UnreadAnnouncementCard summary={home.summary.announcements} />
      )}
      <ModuleGrid home={home} />
      {home.modules.includes('leave') && <AwayThisWeek periods={home.away} today={today} />}
      {!home.modules.includes('whistle') && <FollowUpLink />}
    </HomeLayout>
  );
};
