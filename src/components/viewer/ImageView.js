import { useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { MAX_ZOOM } from '../../config/viewer.js';

const ImageView = ({ uri, label, zoom, onError }) => {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  return (
    <ScrollView
      focusable
      maximumZoomScale={MAX_ZOOM}
      contentContainerStyle={styles.centred}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <ScrollView horizontal focusable contentContainerStyle={[styles.centred, styles.middle]}>
        <Image
          source={{ uri }}
          aria-label={label}
          resizeMode="contain"
          style={{ width: frame.width * zoom, height: frame.height * zoom }}
          onError={() => onError({})}
        />
      </ScrollView>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  middle: { alignItems: 'center' },
});

export default ImageView;
