import emojiFontUrl from '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf';

const FONT_URLS = import.meta.glob<string>('../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});
const EMOJI_RANGE = 'U+2600-27BF, U+FE0F, U+1F300-1FAFF';

/** Registers each bundled font under its file name, as the phones do. */
export async function loadFonts(): Promise<void> {
  const faces = Object.entries(FONT_URLS).map(
    ([path, url]) =>
      new FontFace(path.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`),
  );
  // `SymbolText` draws every emoji in this family, and a bare Linux has no emoji font.
  faces.push(
    new FontFace('Fraunces-Bold', `url(${emojiFontUrl})`, {
      unicodeRange: EMOJI_RANGE,
    }),
  );
  for (const face of await Promise.all(
    faces.map(pendingFace => pendingFace.load()),
  )) {
    document.fonts.add(face);
  }
}
