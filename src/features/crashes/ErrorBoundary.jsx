import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';

function CrashMessage({ onRestart }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('crash.title')}
      description={t('crash.description')}
      actionLabel={t('crash.restart')}
      onAction={onRestart}
    />
  );
}

/** Reports a render error. Restart mounts the children again, which locks the session. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    hideSplashScreen();
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRestart={() => this.setState({ hasError: false })} />;
  }
}
