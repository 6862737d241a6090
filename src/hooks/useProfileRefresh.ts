import { useEffect } from 'react';
import { generatedApi } from '../api/api.generated';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';

/** Keeps the stored memberships and sites in step with the server. */
export function useProfileRefresh(): void {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(
    state => state.session.status === 'signedIn',
  );
  const dataRevision = useAppSelector(state => state.connection.dataRevision);

  useEffect(() => {
    if (isSignedIn) {
      dispatch(
        generatedApi.util.prefetch('getProfile', undefined, { force: true }),
      );
    }
  }, [dataRevision, dispatch, isSignedIn]);
}
