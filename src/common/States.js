import {useLocalization} from 'localization';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import {ActivityIndicator, View} from 'react-native';
import {createStyles, RADIUS, useTheme} from 'theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

/** `action` holds the props of the Button that offers the next step. */
export function EmptyState({icon, title, message, action, children}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={32} color="accentText" strokeWidth={1.6} />
      </View>
      <Text variant="heading" align="center" role="heading">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="primary" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function NoResultsState({action}) {
  const {t} = useLocalization();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
      action={action}
    />
  );
}

export function LoadingState() {
  const {t} = useLocalization();
  const {colors} = useTheme();
  return (
    <View style={useStyles().container}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={t('common.loading')}
      />
    </View>
  );
}

export function ErrorState({error, title, onRetry}) {
  const {t, formatError} = useLocalization();
  return (
    <EmptyState
      icon={CircleAlert}
      title={title ?? t('common.loadFailedTitle')}
      message={formatError(error, 'readFailed')}
      action={{title: t('common.retry'), onPress: () => onRetry()}}
    />
  );
}

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
export function QueryState({query, children}) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}

const useStyles = createStyles(({colors}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
  },
  iconCircle: {
    width: 72,
    height: 72,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentTint,
  },
  message: {maxWidth: 380},
  action: {marginTop: 12},
}));
