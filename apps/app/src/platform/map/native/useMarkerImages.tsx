import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { faceKey, MarkerArt } from '../MarkerArt';
import type { MarkerFace } from '../types';

/** Cluster counts make the set of faces open-ended; each image is about 5 kB. */
const MOST_IMAGES = 600;

function Sitter({ face, onImage }: { face: MarkerFace; onImage: (uri: string) => void }) {
  const drawing = useRef<Svg>(null);
  const capture = () =>
    drawing.current?.toDataURL((png) => onImage(`data:image/png;base64,${png}`));
  return (
    <View testID="marker-sitter" onLayout={capture} style={styles.sitter}>
      <MarkerArt ref={drawing} face={face} />
    </View>
  );
}

/**
 * Turns each distinct face into an image once, because markers made of views flicker and get cut
 * off on Android. `studio` must be rendered, hidden behind the map. iOS keeps the views: there
 * react-native-maps loads images through React Native's old bridge, and so shows nothing.
 */
export function useMarkerImages(faces: MarkerFace[]) {
  const [images, setImages] = useState<ReadonlyMap<string, string>>(new Map());
  const drawn = Platform.OS === 'android' ? faces : [];
  const wanted = new Map(drawn.map((face) => [faceKey(face), face]));

  function keep(key: string, uri: string) {
    setImages((held) => {
      const kept = [...held].filter(([old]) => held.size < MOST_IMAGES || wanted.has(old));
      return new Map([...kept, [key, uri]]);
    });
  }

  const studio = [...wanted]
    .filter(([key]) => !images.has(key))
    .map(([key, face]) => <Sitter key={key} face={face} onImage={(uri) => keep(key, uri)} />);

  return { studio, imageOf: (face: MarkerFace) => images.get(faceKey(face)) };
}

const styles = StyleSheet.create({ sitter: { position: 'absolute', opacity: 0 } });
