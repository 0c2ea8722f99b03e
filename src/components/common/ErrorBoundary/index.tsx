import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';
import { ScrollPage } from '../ScrollPage';

function RenderErrorNotice({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <ScrollPage isCentered>
      <Notice
        icon="error-outline"
        tone="red"
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}
        actions={[{ label: t('common.retry'), onPress: onRetry }]}
      />
    </ScrollPage>
  );
}

/** Confines a render error to one screen, so that polling and alerts go on. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <RenderErrorNotice onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
