import type { NativeStackNavigationOptions } from 'expo-router';
import { TYPE, useColours } from '../ui/index.ts';

export function useStackOptions(): NativeStackNavigationOptions {
  const colours = useColours();
  return {
    title: '',
    headerStyle: { backgroundColor: colours.band },
    headerTintColor: colours.onBand,
    headerTitleStyle: { fontFamily: TYPE.heading.fontFamily, fontSize: TYPE.heading.fontSize },
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    contentStyle: { backgroundColor: colours.ground },
  };
}
