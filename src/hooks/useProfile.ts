import { createContext, useContext } from 'react';

import type { Profile } from '../api/generated/types.gen';

export const ProfileContext = createContext<Profile | null>(null);

/** Returns the signed-in user's profile. Every screen but Sign-in is drawn only once it is known. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('useProfile requires a ProfileContext');
  }
  return profile;
}
