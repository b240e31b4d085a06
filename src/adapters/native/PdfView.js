import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { MAX_ZOOM, MIN_ZOOM } from '../../config/viewer.js';

const PdfView = ({ uri, label, password, zoom, jump, onLoad, onPageChange, onError }) => {
  const pdf = useRef(null);
  const isLoaded = useRef(false);

  // The `page` prop alone would ignore a second jump to the same page.
  useEffect(() => {
    if (isLoaded.current) pdf.current.setPage(jump.page);
  }, [jump]);

  return (
    <Pdf
      ref={pdf}
      source={{ uri }}
      accessibilityLabel={label}
      password={password}
      page={jump.page}
      scale={zoom}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      fitPolicy={0}
      trustAllCerts={false}
      style={styles.pdf}
      onLoadComplete={(pageCount) => {
        isLoaded.current = true;
        onLoad(pageCount);
      }}
      onPageChanged={(page) => onPageChange(page)}
      onError={({ message }) => onError({ needsPassword: /password/i.test(message) })}
    />
  );
};

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});

export default PdfView;
