import { createContext, type ReactNode, use, useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Sheet } from '../Sheet';

interface SheetRequest {
  title: string;
  content: ReactNode;
  /** Called when the sheet has closed or was replaced, for whatever reason. */
  onClosed?(): void;
}

interface SheetControls {
  openSheet(request: SheetRequest): void;
  closeSheet(): void;
}

const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) {
    throw new Error('useSheet was called outside SheetHost');
  }
  return controls;
}

/** Shows one sheet at a time above `children`, which it hides from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useState<(SheetRequest & { key: number; isClosing: boolean }) | null>(
    null,
  );
  const openRequest = useRef<SheetRequest | null>(null);

  const replaceSheet = useCallback((request: SheetRequest | null) => {
    openRequest.current?.onClosed?.();
    openRequest.current = request;
    setSheet(
      previous => request && { ...request, key: (previous?.key ?? 0) + 1, isClosing: false },
    );
  }, []);
  const removeSheet = useCallback(() => replaceSheet(null), [replaceSheet]);
  const controls = useMemo<SheetControls>(
    () => ({
      openSheet(request) {
        Keyboard.dismiss();
        replaceSheet(request);
      },
      closeSheet: () => setSheet(previous => previous && { ...previous, isClosing: true }),
    }),
    [replaceSheet],
  );

  return (
    <SheetContext value={controls}>
      <View style={styles.content} collapsable={false} aria-hidden={sheet !== null}>
        {children}
      </View>
      {sheet && (
        <Sheet
          key={sheet.key}
          title={sheet.title}
          isClosing={sheet.isClosing}
          onRequestClose={controls.closeSheet}
          onClosed={removeSheet}
        >
          {sheet.content}
        </Sheet>
      )}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
