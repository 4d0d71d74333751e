// Hermes has neither Intl.PluralRules nor the Intl.Locale that its polyfill needs.
// Each locale module imports its own rules.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
