import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows or updates the sheet with `id`, or removes it when `element` is null. */
type SetSheet = (id: string, element: ReactElement | null) => void;

const SetSheetContext = createContext<SetSheet | null>(null);

export function useSetSheet(): SetSheet {
  const setSheet = use(SetSheetContext);
  if (!setSheet) {
    throw new Error('An open Sheet requires a SheetHost ancestor');
  }
  return setSheet;
}

/** Renders the open sheets of its descendants above `children`, the most recently opened on top. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<ReadonlyMap<string, ReactElement>>(new Map());
  const setSheet = useCallback<SetSheet>((id, element) => {
    setSheets((previousSheets) => {
      const nextSheets = new Map(previousSheets);
      if (element) {
        nextSheets.set(id, element);
      } else {
        nextSheets.delete(id);
      }
      return nextSheets;
    });
  }, []);

  return (
    <SetSheetContext value={setSheet}>
      <View style={styles.fill}>
        <View collapsable={false} aria-hidden={sheets.size > 0} style={styles.fill}>
          {children}
        </View>
        {[...sheets].map(([id, element], index) => {
          const isTopmost = index === sheets.size - 1;
          return (
            <View
              key={id}
              accessibilityViewIsModal={isTopmost}
              aria-hidden={!isTopmost}
              style={StyleSheet.absoluteFill}
            >
              {element}
            </View>
          );
        })}
      </View>
    </SetSheetContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
