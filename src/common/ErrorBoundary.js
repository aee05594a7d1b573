import {useLocalization} from 'localization';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {Component} from 'react';
import {EmptyState} from './States';

function CrashNotice({onReset}) {
  const {t} = useLocalization();
  return (
    <EmptyState
      icon={LifeBuoy}
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      action={{title: t('common.crashAction'), onPress: onReset}}
    />
  );
}

/** Mounted below the Redux store, so a crashed screen keeps the cart and the session. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <CrashNotice onReset={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
