import { type FontSource, useFonts } from 'expo-font';
import { type PropsWithChildren, type ReactNode, use, useMemo } from 'react';

import { getFontSources, type ScriptFont } from '@/theme/script-font';
import { ScriptFontsContext } from '@/theme/script-font.context';

/** Each holds only the letters of its languages' names. */
const FONT_SOURCES: Record<string, FontSource> = {
  LanguageNameArabic: require('../../../../assets/fonts/language-names/NotoSansArabic.ttf'),
  LanguageNameBengali: require('../../../../assets/fonts/language-names/NotoSansBengali.ttf'),
  LanguageNameDevanagari: require('../../../../assets/fonts/language-names/NotoSansDevanagari.ttf'),
  LanguageNameHebrew: require('../../../../assets/fonts/language-names/NotoSansHebrew.ttf'),
  LanguageNameJP: require('../../../../assets/fonts/language-names/NotoSansJP.ttf'),
  LanguageNameKR: require('../../../../assets/fonts/language-names/NotoSansKR.ttf'),
  LanguageNameSC: require('../../../../assets/fonts/language-names/NotoSansSC.ttf'),
  LanguageNameTamil: require('../../../../assets/fonts/language-names/NotoSansTamil.ttf'),
  LanguageNameTC: require('../../../../assets/fonts/language-names/NotoSansTC.ttf'),
  LanguageNameThai: require('../../../../assets/fonts/language-names/NotoSansThai.ttf'),
};

const NAME_FONTS = Object.entries(FONT_SOURCES).map(([name, source]): ScriptFont => ({
  name,
  regular: source,
  semibold: source,
}));

/** Gives `children` a font for every language's name, because a computer's fonts may lack a script. */
export function LanguageNameFonts({ children }: PropsWithChildren): ReactNode {
  const interfaceFonts = use(ScriptFontsContext);
  const fonts = useMemo(() => [...interfaceFonts, ...NAME_FONTS], [interfaceFonts]);
  useFonts(getFontSources(NAME_FONTS));
  return <ScriptFontsContext value={fonts}>{children}</ScriptFontsContext>;
}
