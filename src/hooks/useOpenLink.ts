import { useToast } from '../design-system';
import { useDevice } from '../device/DeviceServices';

type OpenLink = (
  url: string | undefined,
  fallback: { text: string; message: string },
) => Promise<void>;

/** Opens `url` in another app. If none can, copies `fallback.text` and shows `fallback.message`. */
export function useOpenLink(): OpenLink {
  const { clipboard, links } = useDevice();
  const showToast = useToast();
  return async (url, { text, message }) => {
    function copyText(): void {
      clipboard.setString(text);
      showToast(message);
    }
    return url ? links.openUrl(url).catch(copyText) : copyText();
  };
}
