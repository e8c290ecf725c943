// Hermes has neither crypto.getRandomValues nor Intl.PluralRules, and React Native's URL misreads custom schemes.
import 'react-native-get-random-values'
import 'intl-pluralrules'
import 'react-native-url-polyfill/auto'
