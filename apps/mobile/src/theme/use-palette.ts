import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './palettes';

/** For what a class name can't color: icons, charts and navigator options. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
