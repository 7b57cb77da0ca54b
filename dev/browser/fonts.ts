import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

/** Loads the icon font, and Inter in place of a phone's system font. */
export async function loadFonts(): Promise<void> {
  const fontFaces = [
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`),
    // react-native-web's system font stack names this family ahead of the generic ones.
    new FontFace('Segoe UI', `url(${interUrl})`, { weight: '100 900' }),
  ];
  for (const fontFace of fontFaces) {
    document.fonts.add(await fontFace.load());
  }
}
