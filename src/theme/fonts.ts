import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';

/** Imported weight by weight, so that the bundle holds only these files. */
export const FONT_SOURCES = {
	Figtree_400Regular,
	Figtree_600SemiBold,
	Fraunces_400Regular,
	...MaterialCommunityIcons.font,
};
