// One payslip, with the button that opens its PDF.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { PayPage } from '../../../components/payslip/PayPage';
import { PayslipDetail } from '../../../components/payslip/PayslipDetail';
import { formatPeriodTitle } from '../../../components/payslip/payText';
import { WithdrawPayslip } from '../../../components/payslip/WithdrawPayslip';
import { AppButton, ListSkeleton, PageScrollView } from '../../../components/ui';
import { useIsOnline } from '../../../context/deviceState';
import { useHome } from '../../../hooks/useHome';
import { usePayslip } from '../../../hooks/usePayslips';

export const PayslipDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('payslips');
  const { id } = route.params;
  const query = usePayslip(id);
  const reader = useHome().data.employee;
  const isOnline = useIsOnline();
  const isShown = query.data !== undefined && !query.error?.isRefusal;
  const title = isShown ? formatPeriodTitle(query.data.payslip) : t('title');

  const openButton = (
    <AppButton
      icon="file-document-outline"
      label={t('pdf:open')}
      disabled={!isOnline}
      onPress={() =>
        navigation.navigate('PdfViewer', { title, linkPath: `/payslips/${id}/pdf-link` })
      }
    />
  );
  return (
    <PayPage
      title={title}
      hasAmounts={isShown}
      footer={isShown && openButton}
      footerHint={isShown && !isOnline && t('pdfOffline')}
    >
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[2]} />}
        errorTitle={t('errorTitle')}
      >
        {({ payslip, employee }) => (
          <PageScrollView onRefresh={query.refetch}>
            <PayslipDetail
              payslip={payslip}
              ownerName={employee.id === reader.id ? undefined : employee.fullName}
            />
            {reader.role === 'hr_admin' && (
              <WithdrawPayslip id={id} ownerName={employee.fullName} />
            )}
          </PageScrollView>
        )}
      </QueryContent>
    </PayPage>
  );
};
