import { Text, TextInput } from 'react-native';
import type { DeviceServices } from '../../src/device/DeviceServices';
import { createFakeKeychain } from './createFakeKeychain';
import { createFakeStorage } from './createFakeStorage';

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    addListener(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createFakeDevice() {
  return {
    storage: createFakeStorage(),
    keychain: createFakeKeychain(),
    connectivity: createFakeConnectivity(),
    files: {
      downloadFile: jest.fn(async ({ fileName, mimeType }) => ({
        file: { uri: `file:///cache/${fileName}`, fileName, mimeType },
      })),
      shareFile: jest.fn(async () => undefined),
      deleteDownloads: jest.fn(async () => undefined),
      PdfView: ({ file }) => <Text>{`PDF ${file.fileName}`}</Text>,
    },
    links: {
      canOpenUrl: jest.fn(async () => false),
      openUrl: jest.fn(async () => undefined),
      openInAppBrowser: jest.fn(async () => undefined),
    },
    pickers: {
      pickPhoto: jest.fn(async () => null),
      pickSpreadsheet: jest.fn(async () => null),
    },
    TimePicker: ({ onConfirm }) => (
      <TextInput aria-label="Time" onChangeText={onConfirm} />
    ),
    clipboard: { setString: jest.fn() },
    setAppearance: jest.fn(),
  } satisfies DeviceServices;
}
