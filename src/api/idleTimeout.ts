interface IdleTimeout {
  signal: AbortSignal;
  restart: () => void;
  cancel: () => void;
}

/** Aborts its signal after `timeoutMs` without a restart, or when `parentSignal` aborts. */
export function startIdleTimeout(
  timeoutMs: number,
  parentSignal?: AbortSignal,
): IdleTimeout {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  parentSignal?.addEventListener('abort', abortRequest);
  return {
    signal: controller.signal,
    restart() {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
    },
    cancel: () => clearTimeout(timer),
  };
}
