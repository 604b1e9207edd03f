import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageState } from './MessageState.jsx';

import { ScrollColumn } from './Screen.jsx';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorState onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorState({ onRetry }) {
  const { t } = useTranslation();
  return (
    <ScrollColumn>
      <MessageState
        icon={CloudRain}
        title={t('error.title')}
        message={t('error.message')}
        actionLabel={t('retry')}
        onAction={onRetry}
      />
    </ScrollColumn>
  );
}
