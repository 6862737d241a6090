import { sessionRejected } from '../../api/apiActions';
import { basketCleared, getBasketKey } from '../baskets/basketsSlice';
import type { RootState, StartListening } from '../storeTypes';

function listRemovedBasketKeys(
  { baskets, session }: RootState,
  previousState: RootState,
): string[] {
  const removedKeyPrefixes = previousState.session.memberships
    .filter(previous =>
      session.memberships.every(({ id }) => id !== previous.id),
    )
    .map(({ id }) => getBasketKey(id, ''));
  return Object.keys(baskets.byKey).filter(basketKey =>
    removedKeyPrefixes.some(prefix => basketKey.startsWith(prefix)),
  );
}

export function addSessionListeners(startListening: StartListening): void {
  // Otherwise a rejected token would still open the cached app on an offline launch.
  startListening({
    actionCreator: sessionRejected,
    effect: (_action, { extra }) => extra.device.keychain.deleteToken(),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.session.memberships !== previousState.session.memberships,
    effect(_action, { dispatch, getState, getOriginalState }) {
      const basketKeys = listRemovedBasketKeys(getState(), getOriginalState());
      for (const basketKey of basketKeys) {
        dispatch(basketCleared({ basketKey }));
      }
    },
  });
}
