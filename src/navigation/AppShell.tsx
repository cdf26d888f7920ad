import type { ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { AlertOverlays } from '../screens/alerts/AlertOverlays';
import { ScreenFlash } from '../screens/alerts/ScreenFlash';
import { SaveDecisionDialog } from '../screens/listen/SaveDecisionDialog';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { RenderErrorBoundary } from '../screens/recovery/RenderErrorBoundary';
import { useAppSelector } from '../store/hooks';
import { AppBanners } from './AppBanners';
import { RootNavigator } from './RootNavigator';

/** Alerts are outside the error boundary and the recovery screen, so they show in every state. */
export function AppShell(): ReactElement {
  const insets = useSafeAreaInsets();
  const isReady = useAppSelector(state => state.app.launchStatus === 'ready');
  return (
    <>
      <OverlayHost>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View
            className="flex-1"
            style={{
              paddingTop: insets.top,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            }}
          >
            <AppBanners />
            <RenderErrorBoundary>
              {isReady ? <RootNavigator /> : <RecoveryScreen />}
              <SaveDecisionDialog />
            </RenderErrorBoundary>
          </View>
        </KeyboardAvoidingView>
        <AlertOverlays />
      </OverlayHost>
      <ScreenFlash />
    </>
  );
}
