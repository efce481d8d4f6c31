import {useCallback, useState} from 'react';
import {Image, StyleSheet} from 'react-native';

interface SteadyImageProps {
  uri: string;
}

/** Covers its parent. A plain image would go blank while its next source loads. */
export function SteadyImage({uri}: SteadyImageProps) {
  const [loadedUri, setLoadedUri] = useState(uri);
  const dropOlder = useCallback(() => setLoadedUri(uri), [uri]);
  return [...new Set([loadedUri, uri])].map(layer => (
    <Image
      key={layer}
      source={{uri: layer}}
      fadeDuration={0}
      onLoad={layer === uri ? dropOlder : undefined}
      style={StyleSheet.absoluteFill}
    />
  ));
}
