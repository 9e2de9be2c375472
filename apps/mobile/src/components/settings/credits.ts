/** Names and license notices, which stay as their owners word them in every language. */
export const credits = [
  {
    topic: 'nutrition',
    lines: [
      'US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. USDA National Nutrient Database for Standard Reference, Release 28 (2015). Public domain.',
    ],
  },
  {
    topic: 'products',
    lines: [
      'Contains information from Open Food Facts (https://world.openfoodfacts.org), which is made available under the Open Database License (https://opendatacommons.org/licenses/odbl/1-0/).',
    ],
  },
  {
    topic: 'typeface',
    lines: ['Inter © The Inter Project Authors. SIL Open Font License 1.1.'],
  },
  {
    topic: 'pictures',
    lines: [
      'Lucide © Lucide Icons and Contributors. ISC License.',
      'Fluent Emoji © Microsoft Corporation. MIT License.',
    ],
  },
  {
    topic: 'voice',
    lines: [
      'Festival Speech Synthesis System © University of Edinburgh.',
      'CMU ARCTIC SLT HTS voice © Carnegie Mellon University, Nagoya Institute of Technology and Tokyo Institute of Technology.',
    ],
  },
  {
    topic: 'libraries',
    lines: [
      'React, React Native, Expo, NativeWind, Reanimated, FlashList, react-native-svg, React Hook Form, Zod, Zustand, i18next, date-fns. MIT License.',
      'Drizzle ORM, PaddleOCR. Apache License 2.0.',
      'SQLite. Public domain.',
    ],
  },
] as const;
