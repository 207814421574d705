import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'hi']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** Settings of this phone, shared by every account that signs in on it. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, defaults) => preferencesSchema.safeParse(stored).data ?? defaults,
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
