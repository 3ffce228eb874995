import { createContext, use, useLayoutEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** The views of a form's fields that currently show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns a ref for a field's view, which the enclosing `FormScreen` can scroll to while `isInvalid`. */
export function useInvalidFieldRef(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = use(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);
  useLayoutEffect(() => {
    const field = fieldRef.current;
    if (!isInvalid || !field) {
      return undefined;
    }
    invalidFields?.add(field);
    return () => {
      invalidFields?.delete(field);
    };
  }, [invalidFields, isInvalid]);
  return fieldRef;
}

/** Returns the distance from the top of `container` to the topmost of `fields`. */
export async function measureTopmostOffset(fields: Set<View>, container: View): Promise<number> {
  const offsets = await Promise.all(
    [...fields].map(
      (field) => new Promise<number>((resolve) => field.measureLayout(container, (_x, y) => resolve(y))),
    ),
  );
  return Math.min(...offsets);
}
