import { Platform } from 'react-native';
import { useDialogs } from '../../../design-system';
import { useDevice } from '../../../device/DeviceServices';
import { formatAddress } from '../../../domain/contactDetails';
import {
  ANDROID_MAPS_APPS,
  type Destination,
  IOS_MAPS_APPS,
  type MapsApp,
} from '../../../domain/mapsApps';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';

const MAPS_APPS = Platform.OS === 'android' ? ANDROID_MAPS_APPS : IOS_MAPS_APPS;

interface MapsHandOff {
  /** Undefined until the driver has chosen between several apps. */
  preferredApp: MapsApp | undefined;
  openDirections: () => Promise<void>;
  changeApp: () => void;
}

export function useMapsApp(destination: Destination): MapsHandOff {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const { links } = useDevice();
  const openLink = useOpenLink();
  const preferredApp = useAppSelector(state =>
    MAPS_APPS.find(app => app.id === state.preferences.mapsAppId),
  );

  async function listInstalledApps(): Promise<MapsApp[]> {
    const results = await Promise.all(
      MAPS_APPS.map(app =>
        links.canOpenUrl(app.createUrl(destination)).catch(() => false),
      ),
    );
    return MAPS_APPS.filter((_app, index) => results[index]);
  }

  async function chooseApp(apps: MapsApp[]): Promise<MapsApp | undefined> {
    const chosenApp = await dialogs.requestChoice({
      title: 'Navigate with',
      message:
        'This device remembers your choice. You can change it on any stop.',
      choices: apps.map(app => ({
        value: app,
        label: app.name,
        variant: 'secondary' as const,
      })),
    });
    if (chosenApp) {
      dispatch(preferencesChanged({ mapsAppId: chosenApp.id }));
    }
    return chosenApp;
  }

  function openApp(app: MapsApp | undefined): Promise<void> {
    return openLink(app?.createUrl(destination), {
      text: formatAddress(destination.addressLines, destination.postcode),
      message: 'No maps app found. Address copied.',
    });
  }

  async function openDirections(): Promise<void> {
    const apps = await listInstalledApps();
    if (apps.length <= 1) {
      return openApp(apps[0]);
    }
    const app =
      apps.find(({ id }) => id === preferredApp?.id) ?? (await chooseApp(apps));
    if (app) {
      await openApp(app);
    }
  }

  return {
    preferredApp,
    openDirections,
    changeApp() {
      listInstalledApps().then(chooseApp);
    },
  };
}
