import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, radius, space, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface RowContent {
  icon?: IconName;
  label: string;
  /** A second, quieter line. */
  detail?: string;
  color?: ColorName;
}

/** Settings-style rows on one card, under an optional heading. */
export function RowGroup({ heading, children }: { heading?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      {heading && (
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {heading}
        </Text>
      )}
      <View style={styles.group}>{children}</View>
    </View>
  );
}

function RowLabel({ icon, label, detail, color }: RowContent): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} color={color ?? 'secondary'} />}
      <View style={layout.fill}>
        <Text variant="strong" color={color}>
          {label}
        </Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

/** A row that leads somewhere. `trailing` replaces its chevron. */
export function Row({
  icon,
  label,
  detail,
  color,
  trailing,
  ...rest
}: RowContent & TappableProps & { trailing?: ReactNode }): ReactNode {
  return (
    <Tappable style={styles.row} {...rest}>
      <RowLabel icon={icon} label={label} detail={detail} color={color} />
      {trailing === undefined ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </Tappable>
  );
}

interface SwitchProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// The browser's switch has a second thumb colour, which is teal unless set.
const thumb = { thumbColor: colors.text, activeThumbColor: colors.text };

export function SwitchRow({ value, onChange, disabled, ...content }: SwitchProps): ReactNode {
  return (
    <View style={styles.row}>
      <RowLabel {...content} />
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={content.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: colors.accent, false: colors.muted }}
        {...thumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  group: { gap: 1, borderRadius: radius.card, overflow: 'hidden' },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
  },
});
