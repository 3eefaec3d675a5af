import { AuthRequest, exchangeCodeAsync, refreshAsync, TokenError, type TokenResponse } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import * as SecureStore from 'expo-secure-store';

import { Refusal } from '@/lib/domain/refusal';

/** The app's own hidden folder, and none of the user's files. */
const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const REFRESH_TOKEN = 'googleRefreshToken';

let access: TokenResponse | undefined;

function refuse(error: unknown): never {
  throw new Refusal(error instanceof TokenError ? 'backup.cloud.errors.signedOut' : 'backup.cloud.errors.unreachable');
}

/** false when the user cancels or declines. */
export async function signInToGoogle(clientId: string, appId: string): Promise<boolean> {
  // On Android the router also follows this link, so it names the screen that the user is on.
  const redirectUri = `${appId}:/preferences/backup`;
  const request = new AuthRequest({ clientId, redirectUri, scopes: [SCOPE], extraParams: { prompt: 'consent' } });
  const answer = await request.promptAsync(discovery);
  if (answer.type !== 'success') return false;
  const grant = { clientId, redirectUri, code: answer.params.code };
  const extraParams = { code_verifier: request.codeVerifier! };
  const tokens = await exchangeCodeAsync({ ...grant, extraParams }, discovery).catch(refuse);
  if (!tokens.refreshToken) throw new Refusal('backup.cloud.errors.signedOut');
  await SecureStore.setItemAsync(REFRESH_TOKEN, tokens.refreshToken, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  access = tokens;
  return true;
}

export async function driveToken(clientId: string, renew: boolean): Promise<string> {
  if (renew || !access) {
    const refreshToken = await SecureStore.getItemAsync(REFRESH_TOKEN);
    if (!refreshToken) throw new Refusal('backup.cloud.errors.signedOut');
    access = await refreshAsync({ clientId, refreshToken }, discovery).catch(refuse);
  }
  return access.accessToken;
}

/** The grant is not revoked, since that would sign the user's other devices out too. */
export async function forgetGoogle(): Promise<void> {
  access = undefined;
  await SecureStore.deleteItemAsync(REFRESH_TOKEN);
}
