import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { stopCaptions } from '../../features/captions/caption-thunks';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Services } from '../../store/services';
import { ServicesContext } from '../../store/services-context';
import { BottomInset } from './BottomInset';

/** Captions continue without a screen, so they can be stopped from here. */
function RenderErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isListening = useAppSelector(
    state => state.captions.status === 'listening',
  );
  return (
    <BottomInset>
      <StateMessage
        icon={TriangleAlert}
        accent="orange"
        title={t('settings.recovery.renderError.title')}
        body={t('settings.recovery.renderError.body')}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        {isListening && (
          <Button
            label={t('settings.recovery.renderError.stopCaptions')}
            variant="secondary"
            onPress={() => dispatch(stopCaptions())}
          />
        )}
      </StateMessage>
    </BottomInset>
  );
}

interface BoundaryState {
  hasError: boolean;
}

export class RenderErrorBoundary extends Component<
  PropsWithChildren,
  BoundaryState
> {
  static contextType = ServicesContext;

  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    (this.context as Services).diagnostics.recordError(
      'app.renderFailed',
      error,
    );
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
