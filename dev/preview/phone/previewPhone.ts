import {createStore, type StoreApi} from 'zustand';
import {systemClock} from '../../../domain/clock';
import {createFakePhone, type FakePhone} from '../../standIns/fakePhone';
import {SchematicMap} from './SchematicMap';

interface PreviewState {
  isAirplaneMode: boolean;
  /** Set once the `login` parameter has been used, so that a sign-out lasts. */
  hasUsedTestLogin: boolean;
}

/** A FakePhone that survives a page load and reaches the real server. */
export interface PreviewPhone extends FakePhone {
  apiUrl: string;
  preview: StoreApi<PreviewState>;
  setAirplaneMode: (isAirplaneMode: boolean) => Promise<void>;
  reinstallApp: () => void;
}

export function createPreviewPhone(phoneId: string): PreviewPhone {
  const phone = createFakePhone(systemClock);
  const phoneUrl = `${location.origin}/phones/${encodeURIComponent(phoneId)}`;
  const preview = createStore<PreviewState>(() => ({
    isAirplaneMode: false,
    hasUsedTestLogin: false,
  }));

  /** Returns a function that stops saving `store` and deletes its copy. */
  function persistStore<State>(
    name: string,
    store: StoreApi<State>,
  ): () => void {
    const key = `${phoneId}/${name}`;
    store.setState(
      JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<State>,
    );
    const unsubscribe = store.subscribe(state =>
      localStorage.setItem(key, JSON.stringify(state)),
    );
    return () => {
      unsubscribe();
      localStorage.removeItem(key);
    };
  }

  phone.settings.setState({
    locale: navigator.language,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  persistStore('preview', preview);
  persistStore('settings', phone.settings);
  persistStore('geolocation', phone.geolocation.state);
  persistStore('bluetooth', phone.bluetooth.state);
  const installationErasers = [
    persistStore('vest', phone.vest.state),
    persistStore('permissions', phone.permissions.state),
    persistStore('secureStorage', phone.secureStorage.state),
    persistStore('plainStorage', phone.plainStorage.state),
  ];

  return {
    ...phone,
    PositionMap: SchematicMap,
    apiUrl: `${phoneUrl}/api`,
    preview,
    setAirplaneMode: async isAirplaneMode => {
      preview.setState({isAirplaneMode});
      await fetch(`${phoneUrl}/airplane-mode`, {
        method: isAirplaneMode ? 'PUT' : 'DELETE',
      });
    },
    reinstallApp: () => {
      installationErasers.forEach(eraseStore => eraseStore());
      location.reload();
    },
  };
}
