import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewport } from '../components/use-viewport';
import { TuningScreen } from '../screens/boost/tuning/TuningScreen';
import { CalibrationScreen } from '../screens/calibration/CalibrationScreen';
import { DiagnosticsScreen } from '../screens/diagnostics/DiagnosticsScreen';
import { EnrollmentScreen } from '../screens/custom-sounds/EnrollmentScreen';
import { SoundNameScreen } from '../screens/custom-sounds/SoundNameScreen';
import { KeywordsScreen } from '../screens/keywords/KeywordsScreen';
import { LicensesScreen } from '../screens/licenses/LicensesScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { PhrasesScreen } from '../screens/phrases/PhrasesScreen';
import { PrivacyPolicyScreen } from '../screens/privacy-policy/PrivacyPolicyScreen';
import { SessionDetailScreen } from '../screens/session-detail/SessionDetailScreen';
import { useAppSelector } from '../store/hooks';
import { useTheme } from '../theme/theme-context';
import type { RootRoutes } from '../screens/routes';
import { renderNavigatorLayout, renderScreenLayout } from './screen-layouts';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

function useNavigationTheme(): Theme {
  const { isDark, background } = useTheme().palette;
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background },
    }),
    [isDark, background],
  );
}

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const { bottom } = useSafeAreaInsets();
  const { isShort } = useViewport();
  const isOnboardingDone = useAppSelector(
    state => state.preferences.onboardingDone,
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={({ route }) => ({
          headerShown: false,
          // The bottom tab bar extends under the home indicator and pads itself.
          contentStyle: {
            paddingBottom: route.name === 'Tabs' && !isShort ? 0 : bottom,
          },
        })}
      >
        {isOnboardingDone ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              layout={renderNavigatorLayout}
            />
            <Stack.Screen
              name="SessionDetail"
              component={SessionDetailScreen}
            />
            <Stack.Screen name="Calibration" component={CalibrationScreen} />
            <Stack.Screen name="Keywords" component={KeywordsScreen} />
            <Stack.Screen name="People" component={PeopleScreen} />
            <Stack.Screen name="Phrases" component={PhrasesScreen} />
            <Stack.Screen name="Tuning" component={TuningScreen} />
            <Stack.Screen name="Enrollment" component={EnrollmentScreen} />
            <Stack.Screen name="SoundName" component={SoundNameScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
            <Stack.Screen
              name="PrivacyPolicy"
              component={PrivacyPolicyScreen}
            />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
