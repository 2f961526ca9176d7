// Metro bundles all that a library exports, whether the app uses it or not. It
// is given an empty module for each file whose path begins with one of these.
// To use such a part of a library, take it off its list.
const { join } = require('node:path');

/** zod's translations. */
const UNUSED = ['zod/v4/locales/index.'];

const RNW = 'react-native-web/dist';
const QUERY = '@tanstack/react-query/build/modern';
const AUDIO = 'react-native-audio-api/lib/module';

const UNUSED_ON_THE_WEB = [
  ...UNUSED,
  // Compiling a schema, turning it into JSON or back, and reading its limits,
  // such as minValue.
  'zod/v4/core/compile.',
  'zod/v4/core/serialize.',
  'zod/v4/core/json-schema',
  'zod/v4/core/to-json-schema.',
  'zod/v4/classic/from-json-schema.',
  // Deriving one schema from another by walking it.
  'zod/v4/core/visit.',
  'zod/v4/classic/deserialize.',
  // Queries in parallel or as streams, and rendering on a server.
  '@tanstack/query-core/build/modern/queriesObserver.',
  '@tanstack/query-core/build/modern/streamedQuery.',
  '@tanstack/query-persist-client-core/build/modern/createPersister.',
  `${QUERY}/useQueries.`,
  `${QUERY}/useSuspense`,
  `${QUERY}/HydrationBoundary.`,
  // The icons' own button.
  `${RNW}/exports/TouchableHighlight/`,
  // The app's lists are FlashLists.
  `${RNW}/vendor/react-native/Animated/components/AnimatedFlatList.`,
  `${RNW}/vendor/react-native/Animated/components/AnimatedSectionList.`,
  `${RNW}/exports/FlatList/`,
  `${RNW}/exports/SectionList/`,
  `${RNW}/exports/VirtualizedList/`,
  // The file player and the hooks, which bring the phones' classes with them.
  `${AUDIO}/Audio/`,
  `${AUDIO}/hooks/`,
  // Pitch correction, decoding and offline rendering.
  `${AUDIO}/web-core/custom/`,
  `${AUDIO}/web-core/AudioDecoder.`,
  `${AUDIO}/web-core/OfflineAudioContext.`,
  // Drawing from SVG text, pressing a shape, and the phones' parsers of transforms.
  'react-native-svg/lib/module/xml.',
  'react-native-svg/lib/module/lib/SvgTouchableMixin.',
  'react-native-svg/lib/module/lib/extract/transform',
  // Encryption.
  'expo-crypto/build/aes/',
  // A header's search field.
  '@react-navigation/elements/lib/module/Header/HeaderSearchBar.',
];

/**
 * @param {string} file
 * @param {string | null} platform
 * @returns {boolean}
 */
exports.isUnused = (file, platform) =>
  (platform === 'web' ? UNUSED_ON_THE_WEB : UNUSED).some((start) =>
    file.includes(join('node_modules', start)),
  );
