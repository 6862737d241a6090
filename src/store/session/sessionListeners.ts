import { sessionRejected } from '../../api/apiActions';
import type { StartListening } from '../storeTypes';

export function addSessionListeners(startListening: StartListening): void {
  // Otherwise a rejected token would still open the cached app on an offline launch.
  startListening({
    actionCreator: sessionRejected,
    effect: (_action, { extra }) => extra.device.keychain.deleteToken(),
  });
}
