/// <reference types="vite/client" />
import iconFontUrl from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf';

const textFontUrls = import.meta.glob<string>('./*.ttf', {
  base: '../../../src/assets/fonts',
  import: 'default',
  eager: true,
});

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
}

/** Registers each font under its PostScript name, as a phone does before the app starts. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont('MaterialIcons-Regular', iconFontUrl),
    ...Object.entries(textFontUrls).map(([path, url]) =>
      loadFont(path.replace(/^.*\/|\.ttf$/g, ''), url),
    ),
  ]);
}
