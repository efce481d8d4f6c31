import {loadData, Skia, type SkTypeface} from '@shopify/react-native-skia';
import pTimeout from 'p-timeout';
import labelFont from '../assets/fonts/Inter-SemiBold.ttf';
import titleFont from '../assets/fonts/SpaceGrotesk-Bold.ttf';
import numberFont from '../assets/fonts/SpaceGrotesk-Medium.ttf';
import {withDisposal} from '../glitchEngine/disposal';

export type Typefaces = Record<'title' | 'number' | 'label', SkTypeface>;

/** On Android a read that fails never settles. */
const READ_TIMEOUT_MS = 10_000;

let loading: Promise<Typefaces> | undefined;

// Skia can't match a bundled font by name on Android, so it reads the asset.
async function loadTypeface(asset: number): Promise<SkTypeface> {
  const typeface = await pTimeout(
    loadData(asset, data =>
      withDisposal(own => Skia.Typeface.MakeFreeTypeFaceFromData(own(data))),
    ),
    {milliseconds: READ_TIMEOUT_MS, message: false},
  );
  if (!typeface) {
    throw new Error("The app's fonts couldn't be read");
  }
  return typeface;
}

/** They are read once, and kept for as long as the app runs. */
export function loadTypefaces(): Promise<Typefaces> {
  loading ??= Promise.all(
    [titleFont, numberFont, labelFont].map(loadTypeface),
  ).then(
    ([title, number, label]) => ({title, number, label}),
    error => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}
