// Hermes has no Intl.PluralRules, without which i18next picks the wrong Arabic plural forms.
import "@formatjs/intl-pluralrules/polyfill-force.js"
import "@formatjs/intl-pluralrules/locale-data/ar.js"
import "@formatjs/intl-pluralrules/locale-data/en.js"
