import { createContext, useContext } from 'react';
import { DAY_PALETTE, type Palette } from '../theme/colors';

export const PaletteContext = createContext(DAY_PALETTE);

export function usePalette(): Palette {
	return useContext(PaletteContext);
}
