import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface CardProps extends ViewProps {
  tone?: 'plain' | 'accent' | 'arrived';
}

export function Card({ tone = 'plain', style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles.padded, styles[tone], style]} />;
}

/** A card of `ListRow`s or `Toggle`s, with hairlines between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.plain]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A small heading over a group of cards or controls. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="label" color="muted" heading={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.card },
  padded: { padding: space.lg, gap: space.sm },
  plain: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  accent: { backgroundColor: colors.accentTint },
  arrived: { backgroundColor: colors.arrivedTint },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.hairline },
  section: { gap: space.sm, marginTop: space.sm },
}));
