import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportUncaught } from '@/services/device/uncaught';
import { EmptyState } from './States';

interface CrashGuardProps {
  children: ReactNode;
}

function Crashed({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  return (
    <EmptyState icon="alert-circle" tone="danger" text={t('common.crashed')} action={action} />
  );
}

/** A screen that fails to draw must not close the app, which may be sending. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportUncaught(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}
