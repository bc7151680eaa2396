import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

/** Arrangements that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stack: { gap: space.md },
  /** The content of a scrolling page. */
  page: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  /** The content of a list of rows. */
  list: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: space.sm },
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card, backgroundColor: colors.surface },
  /** Buttons that stay under a scrolling page. */
  footer: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
});
