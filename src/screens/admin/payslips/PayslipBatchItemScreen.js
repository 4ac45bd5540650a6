// One item of the review, read from the batch's loaded pages.
import { useState } from 'react';

import { NotFoundState, PrivateScreen } from '../../../components/common';
import { ItemPage } from '../../../components/payslipBatch/ItemPage';
import { PageLayout } from '../../../components/ui';
import { usePayslipBatch } from '../../../hooks/usePayslips';

export const PayslipBatchItemScreen = ({ route }) => {
  const { items, firstPage } = usePayslipBatch();
  const item = items.find(({ id }) => id === route.params.id);
  // A resolved item leaves these pages, and must not vanish while the screen closes. It stays with
  // the revision that it was read at, so the server refuses a confirmation of it.
  const [shown, setShown] = useState(null);
  if (item && (item !== shown?.item || firstPage.batch !== shown.batch)) {
    setShown({ item, batch: firstPage.batch });
  }

  return shown ? (
    <PrivateScreen>
      <ItemPage {...shown} />
    </PrivateScreen>
  ) : (
    <PageLayout scroll={false}>
      <NotFoundState />
    </PageLayout>
  );
};
