// The mutations of the sign-in screens. Those that return tokens also start the session.
import { useMutation } from '@tanstack/react-query';

import { usePublicApi, useSession } from '../context/SessionContext';
import {
  confirmEmailChange,
  requestMagicLink,
  requestPasswordReset,
  setPassword,
  signIn,
  verifyMagicLink,
} from '../services/auth.service';
import { confirmCompanySetup } from '../services/company.service';

const usePublicMutation = (operation, options) => {
  const api = usePublicApi();
  return useMutation({ ...options, mutationFn: values => operation(api, values) });
};

const useSessionMutation = (operation, sessionOptions) => {
  const { startSession } = useSession();
  return usePublicMutation(operation, {
    onSuccess: tokens => startSession(tokens, sessionOptions),
  });
};

export const useSignIn = () => useSessionMutation(signIn);

export const useVerifyMagicLink = () => useSessionMutation(verifyMagicLink);

export const useSetPassword = purpose =>
  useSessionMutation(purpose === 'setup' ? confirmCompanySetup : setPassword, {
    isFirstSignIn: purpose === 'invite',
  });

export const useRequestMagicLink = () => usePublicMutation(requestMagicLink);

export const useRequestPasswordReset = () => usePublicMutation(requestPasswordReset);

export const useConfirmEmailChange = () =>
  usePublicMutation(confirmEmailChange, { meta: { invalidates: [] } });
