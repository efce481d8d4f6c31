import {readFileSync} from 'node:fs';
import {underStandardText, type Work} from './work';

const GOOGLE = 'Google LLC';
const META = 'Meta Platforms, Inc. and affiliates';
const ANDROID = 'The Android Open Source Project';

/**
 * Code that libraries vendor, prebuild or pull in through Gradle and CocoaPods.
 * npm knows nothing of it, so go over this list when a native library changes.
 */
const NATIVE_CODE: [name: string, licence: string, holder: string][] = [
  // @shopify/react-native-skia
  ['Skia', 'BSD-3-Clause', GOOGLE],
  [
    'Expat',
    'MIT',
    'Thai Open Source Software Center Ltd, Clark Cooper and the Expat maintainers',
  ],
  ['FreeType', 'FTL', 'The FreeType Project (www.freetype.org)'],
  ['HarfBuzz', 'MIT-Modern-Variant', 'the HarfBuzz authors'],
  ['ICU', 'Unicode-3.0', 'Unicode, Inc.'],
  ['libgrapheme', 'ISC', 'Laslo Hunhold'],
  [
    'libjpeg-turbo',
    'BSD-3-Clause',
    'D. R. Commander and Viktor Szathmáry. This software is based in part on the work of the Independent JPEG Group.',
  ],
  ['libpng', 'libpng-2.0', 'The PNG Reference Library Authors'],
  ['libwebp', 'BSD-3-Clause', GOOGLE],
  ['piex', 'Apache-2.0', GOOGLE],
  ['Wuffs', 'Apache-2.0', 'The Wuffs Authors'],
  ['zlib', 'Zlib', 'Jean-loup Gailly and Mark Adler'],
  // react-native
  ['Hermes', 'MIT', META],
  ['Yoga', 'MIT', META],
  ['Folly', 'Apache-2.0', META],
  ['fbjni', 'Apache-2.0', META],
  ['Fresco', 'MIT', META],
  ['SoLoader', 'Apache-2.0', META],
  ['SocketRocket', 'BSD-3-Clause', META],
  ['Boost', 'BSL-1.0', 'the Boost authors'],
  ['double-conversion', 'BSD-3-Clause', 'the V8 project authors'],
  ['fast_float', 'MIT', 'The fast_float authors'],
  ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'],
  ['glog', 'BSD-3-Clause', GOOGLE],
  ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc.'],
  // react-native-audio-api
  ['Oboe', 'Apache-2.0', ANDROID],
  ['miniaudio', 'MIT-0', 'David Reid'],
  ['r8brain-free-src', 'MIT', 'Aleksey Vaneev'],
  ['concurrentqueue', 'BSD-2-Clause', 'Cameron Desrochers'],
  ['cpp-base64', 'Zlib', 'René Nyffenegger and Kevin Heifner'],
  ['WebKit Web Audio', 'BSD-2-Clause', 'Google Inc. and Apple Inc.'],
  // react-native-nitro-image
  ['ThumbHash', 'MIT', 'Evan Wallace'],
  // Several libraries, on Android
  ['AndroidX and CameraX', 'Apache-2.0', ANDROID],
  ['Material Components', 'Apache-2.0', ANDROID],
  ['Kotlin', 'Apache-2.0', 'JetBrains s.r.o. and Kotlin contributors'],
];

const PFFFT_HEADER =
  'node_modules/react-native-audio-api/common/cpp/audioapi/libs/pffft/pffft.h';

export function nativeWorks(): Work[] {
  // Its licence has no standard text, but opens this file.
  const [comment] = readFileSync(PFFFT_HEADER, 'utf8').split('*/');
  return [
    ...NATIVE_CODE.map(([name, licence, holder]) =>
      underStandardText(name, licence, `Copyright (c) ${holder}`),
    ),
    {name: 'PFFFT', licence: 'FFTPACK', text: comment.replace('/*', '')},
  ];
}
