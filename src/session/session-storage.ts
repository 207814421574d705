import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { ResponseBody } from '@/api/types';
import type { SecureStorage } from '@/device/types';
import { parseStoredJson } from '@/lib/stored-json';

const CREDENTIALS_KEY = 'credentials';
const PROFILE_KEY = 'session:profile';
const PENDING_SIGN_IN_KEY = 'session:pending-sign-in';

export type SessionResponse = ResponseBody<'post', '/auth/verify'>;
export type Profile = Omit<SessionResponse, 'token'>;

// The token and its member are one value, so that no interrupted write can pair a token with another member.
const credentialsSchema = z.object({ token: z.string(), memberId: z.string().nullable() });
export type Credentials = z.infer<typeof credentialsSchema>;

const pendingSignInSchema = z.object({ email: z.string(), requestedAtMs: z.number() });
export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

const profileSchema = z.looseObject({
  member: z.looseObject({ id: z.string(), role: z.string() }).optional(),
  organization: z.looseObject({ id: z.string(), currency: z.string(), timezone: z.string() }).optional(),
  memberships: z.array(z.unknown()),
});

/** Rejects when the keychain cannot be read, which does not mean that the member is signed out. */
export async function loadCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  return parseStoredJson(await secureStorage.getItem(CREDENTIALS_KEY), credentialsSchema);
}

/** Returns the stored profile if it belongs to `credentials`. */
export async function loadProfile(credentials: Credentials): Promise<Profile | null> {
  const profile = parseStoredJson(await AsyncStorage.getItem(PROFILE_KEY), profileSchema) as Profile | null;
  return (profile?.member?.id ?? null) === credentials.memberId ? profile : null;
}

export async function saveSession(secureStorage: SecureStorage, { token, ...profile }: SessionResponse): Promise<void> {
  const credentials: Credentials = { token, memberId: profile.member?.id ?? null };
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
  await AsyncStorage.removeItem(PENDING_SIGN_IN_KEY);
}

export async function removeSession(secureStorage: SecureStorage): Promise<void> {
  await secureStorage.removeItem(CREDENTIALS_KEY);
  await AsyncStorage.removeItem(PROFILE_KEY);
}

export async function loadPendingSignIn(): Promise<PendingSignIn | null> {
  return parseStoredJson(await AsyncStorage.getItem(PENDING_SIGN_IN_KEY), pendingSignInSchema);
}

export function savePendingSignIn(pendingSignIn: PendingSignIn | null): Promise<void> {
  return AsyncStorage.setItem(PENDING_SIGN_IN_KEY, JSON.stringify(pendingSignIn));
}
