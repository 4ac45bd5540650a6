// Changes the sign-in email in two steps: request, then confirm from the new inbox.
import { useState } from 'react';

import { EmailConfirmationForm } from '../../../components/profile/EmailConfirmationForm';
import { EmailRequestForm } from '../../../components/profile/EmailRequestForm';
import { useHome } from '../../../hooks/useHome';

export const ChangeEmailScreen = () => {
  // Only the profile opens this screen, so Home has loaded.
  const { employee } = useHome().data;
  const [request, setRequest] = useState({ email: '', isSent: false });

  return request.isSent ? (
    <EmailConfirmationForm
      email={request.email}
      onStartOver={() => setRequest({ ...request, isSent: false })}
    />
  ) : (
    <EmailRequestForm
      currentEmail={employee.email}
      initialEmail={request.email}
      onSent={email => setRequest({ email, isSent: true })}
    />
  );
};
