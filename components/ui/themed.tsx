import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { configureFonts, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { font, palette, upperCase } from '@/constants/theme';

import { Icon, type IconName } from './icon';

const paperFonts = configureFonts({ config: { fontFamily: font.regular } });

const paperTheme = {
  ...MD3LightTheme,
  roundness: 1,
  fonts: {
    ...paperFonts,
    labelLarge: { ...paperFonts.labelLarge, ...upperCase, fontWeight: '400' as const },
  },
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.blueDeep,
    secondary: palette.purple,
    tertiary: palette.cyan,
    error: palette.redDeep,
    background: palette.ground,
    surface: palette.ground,
    surfaceVariant: palette.surfaceDeep,
    onSurface: palette.text,
    onSurfaceVariant: palette.textSoft,
    outline: palette.blue,
    outlineVariant: palette.hairline,
  },
};

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.blueDeep, background: palette.ground },
};

export function Themed({ children }: { children: ReactNode }) {
  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
