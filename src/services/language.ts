import type { Unsubscribe } from '../device/eventEmitter';
import { type Language, resolveLanguage } from '../i18n/languages';
import { selectIsOnline } from '../store/connectivitySlice';
import type { RootState } from '../store/createStore';
import { profileApi, selectProfile } from '../store/endpoints/profile';
import { selectPreferences } from '../store/preferencesSlice';
import { watchState } from '../store/watchState';
import type { AppServices } from './createAppServices';

/** Applies the chosen language to the app, and saves it in the profile, which emails follow. */
export function watchLanguage({
  store,
  i18n,
  device,
}: AppServices): Unsubscribe[] {
  const phoneLanguage = resolveLanguage(device.appInfo.languageTags);

  function selectLanguage(state: RootState): Language {
    return selectPreferences(state).language ?? phoneLanguage;
  }

  /** Null while offline, so that a failed save is repeated on reconnection. */
  function selectUnsavedLanguage(state: RootState): Language | null {
    const language = selectLanguage(state);
    const profile = selectProfile(state);
    const isUnsaved = profile && profile.user.language !== language;
    return isUnsaved && selectIsOnline(state) ? language : null;
  }

  return [
    watchState(
      store,
      selectLanguage,
      language => void i18n.changeLanguage(language),
    ),
    watchState(store, selectUnsavedLanguage, language => {
      if (language) {
        const { updatePreferences } = profileApi.endpoints;
        void store.dispatch(
          updatePreferences.initiate({ language }, { track: false }),
        );
      }
    }),
  ];
}
