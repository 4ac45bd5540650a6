// A new report, and then its receipt. One screen holds both, so the PIN never enters navigation state.
import { useState } from 'react';

import { ConfidentialScreen } from '../../../components/whistle/ConfidentialScreen';
import { ReportForm } from '../../../components/whistle/ReportForm';
import { ReportReceipt } from '../../../components/whistle/ReportReceipt';
import { useHome } from '../../../hooks/useHome';

export const NewReportScreen = () => {
  const { employee, summary } = useHome().data;
  const [receipt, setReceipt] = useState(null);

  return (
    <ConfidentialScreen isReporter>
      {receipt ? (
        <ReportReceipt {...receipt} />
      ) : (
        <ReportForm employee={employee} summary={summary.whistle} onSent={setReceipt} />
      )}
    </ConfidentialScreen>
  );
};
