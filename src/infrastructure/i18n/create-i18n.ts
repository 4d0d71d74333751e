import './plural-rules.polyfill';

import { memoize } from 'es-toolkit';
import { createInstance, type i18n as I18n, type TOptions } from 'i18next';

import {
  hasRightToLeftText,
  ISOLATE_START,
  isolateDirection,
  RIGHT_TO_LEFT_MARK,
} from '@/infrastructure/text/bidi.utils';
import { normaliseDigits } from '@/infrastructure/text/digits.utils';

/** A number or a time stays part of its sentence, so that a sign or unit next to it keeps its side. */
const NUMBER_PATTERN = /^[\d.,:]*$/;

const getNumberFormat = memoize((languageTag: string | undefined) => new Intl.NumberFormat(languageTag));

/** Returns an instance without strings. */
export function createI18n(): I18n {
  const i18n = createInstance();
  let isRightToLeft = false;
  i18n.on('languageChanged', (languageTag) => {
    isRightToLeft = i18n.dir(languageTag) === 'rtl';
  });

  // This replaces HTML escaping, which React Native would show as entities.
  function isolateValue(value: string): string {
    const needsIsolation = isRightToLeft ? !NUMBER_PATTERN.test(value) : hasRightToLeftText(value);
    return needsIsolation ? isolateDirection(value) : value;
  }

  // Isolated values do not count towards a text's direction, so "{{name}}:" would run left to right.
  function markDirection(text: string): string {
    return isRightToLeft && text.startsWith(ISOLATE_START) ? RIGHT_TO_LEFT_MARK + text : text;
  }

  // A browser's plural rules can be older or newer than the strings, and select a form that they lack.
  function translateOtherForm(key: string, _defaultValue?: string, options?: TOptions): string {
    const otherKey = `${key}_other`;
    return i18n.exists(otherKey) ? i18n.t(otherKey, { replace: options, defaultValue: key }) : key;
  }

  i18n.use({ type: 'postProcessor', name: 'direction', process: markDirection });
  void i18n.init({
    resources: {},
    fallbackLng: false,
    postProcess: 'direction',
    parseMissingKeyHandler: translateOtherForm,
    interpolation: { escape: isolateValue },
  });
  // Hermes ignores the `numberingSystem` option on iOS.
  i18n.services.formatter?.add('number', (value: number, languageTag) =>
    normaliseDigits(getNumberFormat(languageTag).format(value)),
  );
  return i18n;
}
