import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Read } from '../../hooks/useRead';
import { isPassing } from '../../services/http';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/slices/connection';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

interface Props {
  read: Read<object>;
}

/** Goes above saved data, and says when it could not be refreshed. */
export function RetryBanner({ read, style }: Props & { style?: StyleProp<ViewStyle> }): ReactNode {
  const offline = useAppSelector(selectOffline);
  const stale = read.data && 'stale' in read.data && read.data.stale;
  const action = { label: 'Retry', onPress: read.retry, busy: read.fetching };
  if (offline) return <Banner icon="cloud-offline" text="You're offline" action={action} style={style} />;
  if (!read.failure && !stale) return null;
  return (
    <Banner icon="warning" text="Couldn't refresh. Showing what was saved." action={action} style={style} />
  );
}

/** Stands in for data that is not there: the skeleton given as children, or the failure. */
export function ReadPlaceholder({
  read: { failure, retry, fetching },
  children,
}: Props & { children: ReactNode }): ReactNode {
  if (!failure) return children;
  if (!isPassing(failure))
    return <EmptyState icon="eye-off-outline" heading="Not available" message={failure.message} />;
  const action = { label: 'Retry', onPress: retry, busy: fetching };
  return failure.status === 0 ? (
    <EmptyState
      icon="cloud-offline-outline"
      heading="You're offline"
      message="Check your connection, then try again."
      action={action}
    />
  ) : (
    <EmptyState icon="warning-outline" heading="That didn't load" message={failure.message} action={action} />
  );
}
