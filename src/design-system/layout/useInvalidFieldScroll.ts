import {
  type ComponentRef,
  createContext,
  type RefObject,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { View } from 'react-native';
import { spacing } from '../tokens/layout';
import { ScreenContentContext } from './layoutContexts';
import { useIsShort } from './useIsShort';

/** Keeps the previous field, or the title of the field's card, in view. */
const FIELD_TOP_OFFSET = 96;

type ViewInstance = ComponentRef<typeof View>;

/** The fields of a ScreenScroll that show an error. */
export const InvalidFieldsContext = createContext<
  Set<ViewInstance> | undefined
>(undefined);

/** Returns the ref for a field's outer view. */
export function useFieldRegistration(
  isInvalid: boolean,
): RefObject<ViewInstance | null> {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef<ViewInstance>(null);
  useEffect(() => {
    const field = fieldRef.current;
    if (isInvalid && field) {
      invalidFields?.add(field);
      return () => {
        invalidFields?.delete(field);
      };
    }
  }, [invalidFields, isInvalid]);
  return fieldRef;
}

function measureTop(
  view: ViewInstance,
  ancestor: ViewInstance,
): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}

/** After each submission, calls `scrollTo` with an offset that shows all of the first invalid field. */
export function useInvalidFieldScroll(
  submitCount: number,
  scrollTo: (offset: number) => void,
): {
  contentRef: RefObject<ViewInstance | null>;
  invalidFields: Set<ViewInstance>;
} {
  const contentRef = useRef<ViewInstance>(null);
  const [invalidFields] = useState(() => new Set<ViewInstance>());
  const { footerHeight } = useContext(ScreenContentContext);
  const topOffset = useIsShort() ? spacing.sm : FIELD_TOP_OFFSET;

  const scrollToFirstField = useEffectEvent(async () => {
    const content = contentRef.current;
    if (content && invalidFields.size > 0) {
      const tops = await Promise.all(
        [...invalidFields].map(field => measureTop(field, content)),
      );
      scrollTo(Math.max(Math.min(...tops) - topOffset, 0));
    }
  });
  // The footer grows by a banner just after a failed submission, and would cover the last field.
  useEffect(() => {
    if (submitCount > 0) {
      scrollToFirstField();
    }
  }, [submitCount, footerHeight]);

  return { contentRef, invalidFields };
}
