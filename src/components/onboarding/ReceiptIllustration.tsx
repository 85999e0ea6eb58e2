import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LIGHT_COLORS } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { FONT_FAMILIES } from '@/styles/typography';

const GRADIENT = [LIGHT_COLORS.accent, LIGHT_COLORS.onAccentContainer] as const;
const RECEIPT_ROWS = [
  { label: 'Flat white', price: '4.20', isMatched: false },
  { label: 'Toast', price: '6.50', isMatched: true },
  { label: 'Orange juice', price: '3.80', isMatched: false },
  { label: 'Total', price: '14.50', isMatched: false },
];

/** A picture of a search that finds a word on a receipt. It is the same in both themes. */
export function ReceiptIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient aria-hidden colors={GRADIENT} style={styles.illustration}>
      <View style={styles.receipt}>
        <Text allowFontScaling={false} style={[styles.text, styles.shopName]}>
          HARBOUR CAFE
        </Text>
        {RECEIPT_ROWS.map(({ label, price, isMatched }) => (
          <View key={label} style={styles.receiptRow}>
            <Text allowFontScaling={false} style={[styles.text, isMatched && styles.matchedText]}>
              {label}
            </Text>
            <Text allowFontScaling={false} style={styles.text}>
              {price}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.searchField}>
        <Icon name="magnify" color="onDark" />
        <Text allowFontScaling={false} style={styles.queryText}>
          toast
        </Text>
      </View>
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxHeight: 400,
    paddingVertical: 20,
    overflow: 'hidden',
    borderRadius: RADII.card + 8,
  },
  receipt: {
    width: 224,
    gap: 6,
    paddingHorizontal: 16,
    paddingTop: 20,
    paddingBottom: 32,
    borderRadius: 8,
    backgroundColor: LIGHT_COLORS.canvas,
    boxShadow: `0 18px 40px ${LIGHT_COLORS.backdrop}`,
    transform: [{ rotate: '-4deg' }],
  },
  receiptRow: { flexDirection: 'row', justifyContent: 'space-between' },
  text: {
    paddingHorizontal: 5,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
    lineHeight: 22,
    color: LIGHT_COLORS.textSecondary,
  },
  shopName: { marginBottom: 4, fontFamily: FONT_FAMILIES.black, color: LIGHT_COLORS.text },
  matchedText: {
    overflow: 'hidden',
    borderRadius: 6,
    fontFamily: FONT_FAMILIES.bold,
    color: colors.onHighlight,
    backgroundColor: colors.highlight,
  },
  searchField: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: 48,
    marginTop: -22,
    marginStart: 110,
    paddingStart: 16,
    paddingEnd: 28,
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_COLORS.darkBar,
  },
  queryText: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, color: colors.onDark },
}));
