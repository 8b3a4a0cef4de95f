import { signInResponseSchema } from '@/domain/users/signIn';
import { useServerUrl } from '@/hooks';
import { describeDevice, storeCredentials } from '@/services/credentials';
import { adoptAccountLanguage, startSession, useDeviceDispatch, useDeviceState } from '@/store';
import { usePublicApi } from './usePublicApi';

/** The returned function posts `credentials` to a route that answers with a session, and starts that session. */
export function useSignIn() {
  const dispatch = useDeviceDispatch();
  const serverUrl = useServerUrl();
  const chosenServerUrl = useDeviceState((state) => state.session.serverUrl);
  const requestApi = usePublicApi();
  return async (path: string, credentials: object): Promise<void> => {
    const body = { ...credentials, device: await describeDevice(serverUrl) };
    const response = await requestApi({ method: 'POST', path, body }, signInResponseSchema);
    await storeCredentials(serverUrl, response);
    dispatch(adoptAccountLanguage(response.user.language));
    dispatch(startSession({ serverUrl: chosenServerUrl, userId: response.user.id, email: response.user.email }));
  };
}
