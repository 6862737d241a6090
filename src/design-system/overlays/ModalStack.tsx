import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

const ModalStackContext = createContext<{
  topId: string | undefined;
  setIds: Dispatch<SetStateAction<string[]>>;
} | null>(null);

/**
 * Tracks the modals that one native view controller would present. iOS ignores a second
 * presentation from the same controller, so only the newest modal may be mounted.
 */
export function ModalStack({ children }: { children: ReactNode }): ReactNode {
  const [ids, setIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ topId: ids.at(-1), setIds }), [ids]);
  return <ModalStackContext value={stack}>{children}</ModalStackContext>;
}

/** Keeps the caller on the nearest ModalStack while it is mounted. */
export function useIsTopModal(): boolean {
  const id = useId();
  const stack = useContext(ModalStackContext);
  if (!stack) {
    throw new Error('useIsTopModal requires a ModalStack ancestor');
  }
  const { topId, setIds } = stack;
  useLayoutEffect(() => {
    setIds(ids => [...ids, id]);
    return () => setIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setIds]);
  return id === topId;
}

/** Whether the nearest ModalStack has a modal open. */
export function useHasOpenModal(): boolean {
  return useContext(ModalStackContext)?.topId !== undefined;
}
