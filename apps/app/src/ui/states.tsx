import { words } from '@meetup-eta/wording';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { type Glyph, Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** 1 where the state is the whole screen. */
  heading?: 1 | 2;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, title, message, heading = 2, children } = props;
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon glyph={icon} size={28} color="accent" />
      </View>
      <Text
        variant={heading === 1 ? 'title' : 'heading'}
        heading={heading}
        centered
        style={styles.text}
      >
        {title}
      </Text>
      {message ? (
        <Text color="muted" centered style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.next}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps extends Omit<EmptyStateProps, 'icon' | 'children'> {
  icon?: Glyph;
  onRetry?: () => void;
}

export function ErrorState({
  icon = CircleAlert,
  onRetry,
  ...rest
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={icon} {...rest}>
      {onRetry && <Button kind="secondary" label={words.common.tryAgain} onPress={onRetry} />}
    </EmptyState>
  );
}

export function LoadingState({ label = words.common.loading }: { label?: string }): ReactElement {
  return (
    <View role="progressbar" aria-label={label} accessible style={useStyles().state}>
      <Spinner />
      <Text variant="caption" color="muted" centered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
  },
  disc: {
    padding: 18,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
  text: { width: '100%', maxWidth: 340 },
  next: { maxWidth: '100%', gap: space.sm, marginTop: space.md },
}));
