import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PaletteContext } from '@/contexts/palette';
import { ServicesContext, type Services } from '@/contexts/services';
import { darkPalette, lightPalette } from '@/theme/palette';

import { DatabaseGate } from './DatabaseGate';
import { TodayProvider } from './TodayProvider';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Returns the root component. `services` holds everything that touches the device. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App(): ReactNode {
    const isDarkMode = useColorScheme() === 'dark';
    const palette = isDarkMode ? darkPalette : lightPalette;
    const [areFontsLoaded, fontError] = useFonts(FONTS);

    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
        <StatusBar barStyle={isDarkMode ? 'light-content' : 'dark-content'} />
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <PaletteContext value={palette}>
              <TodayProvider>{(areFontsLoaded || fontError) && <DatabaseGate />}</TodayProvider>
            </PaletteContext>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
