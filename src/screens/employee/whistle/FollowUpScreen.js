// Opens a case with its code and PIN, which are asked for again once the screen has been left.
import { useState } from 'react';

import { ConfidentialScreen } from '../../../components/whistle/ConfidentialScreen';
import { LookupForm } from '../../../components/whistle/LookupForm';
import { ReporterThread } from '../../../components/whistle/ReporterThread';

export const FollowUpScreen = () => {
  const [opened, setOpened] = useState(null);
  return (
    <ConfidentialScreen isReporter>
      {opened ? <ReporterThread {...opened} /> : <LookupForm onOpened={setOpened} />}
    </ConfidentialScreen>
  );
};
