import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../glitchEngine/geometry';

/** A view's size, which is kept while its screen is hidden and measures nothing. */
export function useRoom(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [room, setRoom] = useState<Size | null>(null);
  return [
    room,
    ({nativeEvent: {layout}}) => layout.width > 0 && setRoom(layout),
  ];
}

/** `ratio` is width over height. */
export function largestWithin(room: Size, ratio: number): Size {
  const width = Math.floor(Math.min(room.width, room.height * ratio));
  return {width, height: Math.floor(width / ratio)};
}
