import { signInResponseSchema } from '@/domain/users/signIn';
import { useServerUrl } from '@/hooks';
import { describeDevice } from '@/services/credentials';
import { useCompleteSignIn } from './useCompleteSignIn';
import { usePublicApi } from './usePublicApi';

/** The returned function posts `credentials` to a route that answers with a session, and starts that session. */
export function useSignIn() {
  const serverUrl = useServerUrl();
  const callApi = usePublicApi();
  const completeSignIn = useCompleteSignIn();
  return async (path: string, credentials: object): Promise<void> => {
    const body = { ...credentials, device: await describeDevice(serverUrl) };
    await completeSignIn(await callApi({ method: 'POST', path, body }, signInResponseSchema));
  };
}
