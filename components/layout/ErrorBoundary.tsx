import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../ui';
import { PlainFrame } from './PlainFrame';

interface ErrorBoundaryProps {
  children: ReactNode;
  onBack?: () => void;
}

export function FailureScreen({ onRetry, onBack }: { onRetry: () => void; onBack?: () => void }) {
  const { t } = useTranslation();
  return (
    <PlainFrame>
      <EmptyState
        headingLevel={1}
        icon="error-warning-line"
        tone="error"
        title={t('failure.title')}
        message={t('failure.message')}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        {onBack && <Button variant="link" label={t('common.back')} onPress={onBack} />}
      </EmptyState>
    </PlainFrame>
  );
}

/** Confines a rendering error to one screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />;
  }
}
