import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardScrollView } from '@/components/layout/keyboard';
import { Row } from '@/components/ui';
import { CONTROL_HEIGHT, spacing } from '@/theme';

/** Keeps the focused field above the save bar, which rises with a tablet's keyboard. */
const SAVE_BAR_CLEARANCE = CONTROL_HEIGHT + 2 * spacing.xl;

/** Two columns that scroll independently. */
export function SplitView({ aside, children }: { aside: ReactNode; children: ReactNode }) {
  return (
    <Row fill gap="none" align="stretch">
      <View style={styles.main}>
        <KeyboardScrollView bottomOffset={SAVE_BAR_CLEARANCE} contentContainerStyle={styles.mainContent}>
          {children}
        </KeyboardScrollView>
      </View>
      <View style={styles.aside}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.asideContent}>
          {aside}
        </ScrollView>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 3 },
  mainContent: { gap: spacing.md, padding: spacing.lg },
  aside: { flex: 2 },
  asideContent: { paddingVertical: spacing.lg, paddingRight: spacing.lg },
});
