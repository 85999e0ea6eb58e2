import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CONTENT_COLUMN } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

export type PageProps = {
  header?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** False when the content is a virtualised list, which scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** A single-column screen inside the safe area. */
export function Page({ header, footer, isScrollable = true, children }: PageProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.scrollContent}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  header: { ...CONTENT_COLUMN, paddingTop: 12, paddingBottom: 8 },
  scrollContent: { ...CONTENT_COLUMN, flexGrow: 1, paddingTop: 4, paddingBottom: 16 },
  fixedContent: { ...CONTENT_COLUMN, flex: 1 },
  footer: { ...CONTENT_COLUMN, gap: 12, paddingTop: 8, paddingBottom: 16 },
}));
