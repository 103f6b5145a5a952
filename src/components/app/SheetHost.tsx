import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetStore } from '../../stores/sheet-store';

/** Shows each `Sheet` above `children`, and hides those from TalkBack, which ignores `aria-modal`. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useSheetStore(({ openSheetCount }) => openSheetCount > 0);
  return (
    <PortalProvider>
      <View
        testID="screens"
        // Otherwise the native view would be created on opening, which reparents every screen.
        collapsable={false}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
