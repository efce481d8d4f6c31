import {makePhoto} from './specimens';
import * as bounds from './bounds';
import {atNight, measureLooks} from './looks';

const day = makePhoto(1080, 1440);
const streets = {day, night: atNight(day)};
const measures = {...bounds, measureLooks};

// These run in Chromium because Skia on the CPU is too slow for so many pictures.
globalThis.measureEngine = ({name, time = 'day', ...rest}) =>
  measures[name]({source: streets[time], ...rest});
