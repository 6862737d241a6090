import { type FunctionComponent, memo } from 'react';
import { useStableCallback } from '../useStableCallback';

/** Like `memo`, but a new `onPress` causes no render, so a screen can pass an inline function. */
export function memoizeControl<Props extends { onPress: () => unknown }>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoizedControl: FunctionComponent<Props> = memo(Control);
  return function ControlWithStableHandler(props) {
    const onPress = useStableCallback(props.onPress);
    return <MemoizedControl {...props} onPress={onPress} />;
  };
}
