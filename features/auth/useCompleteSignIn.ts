import type { SignInResponse } from '@/domain/users/signIn';
import { useServerUrl } from '@/hooks';
import { storeCredentials } from '@/services/credentials';
import { adoptAccountLanguage, startSession, useDeviceDispatch, useDeviceState } from '@/store';

/** Every way of signing in ends with the returned function. */
export function useCompleteSignIn() {
  const dispatch = useDeviceDispatch();
  const serverUrl = useServerUrl();
  const chosenServerUrl = useDeviceState((state) => state.session.serverUrl);
  return async (response: SignInResponse): Promise<void> => {
    await storeCredentials(serverUrl, response);
    dispatch(adoptAccountLanguage(response.user.language));
    dispatch(startSession({ serverUrl: chosenServerUrl, userId: response.user.id, email: response.user.email }));
  };
}
