import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components/ui';

export function CrashNotice({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <View className="w-full max-w-column flex-1 justify-center self-center p-4">
      <EmptyState icon="alert-circle" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}
