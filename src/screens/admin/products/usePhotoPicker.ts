import { useState } from 'react';
import { useDevice } from '../../../device/DeviceServices';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const PICKER_ERROR_MESSAGES = {
  camera: 'The camera didn’t open. Check that Dawnrun may use it in Settings.',
  library:
    'Your photos didn’t open. Check that Dawnrun may use them in Settings.',
};

interface PhotoPicker {
  pickPhoto: (source: 'camera' | 'library') => Promise<void>;
  errorMessage: string | undefined;
}

export function usePhotoPicker(
  onPicked: (base64: string) => void,
): PhotoPicker {
  const { pickers } = useDevice();
  const [errorMessage, setErrorMessage] = useState<string>();
  return {
    errorMessage,
    async pickPhoto(source) {
      setErrorMessage(undefined);
      try {
        const file = await pickers.pickPhoto(source);
        if (file && file.sizeBytes > MAX_PHOTO_BYTES) {
          setErrorMessage('That photo is over 10 MB. Choose a smaller one.');
        } else if (file) {
          onPicked(await file.readBase64());
        }
      } catch {
        setErrorMessage(PICKER_ERROR_MESSAGES[source]);
      }
    },
  };
}
