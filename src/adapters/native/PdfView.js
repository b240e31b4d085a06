import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { MAX_ZOOM, MIN_ZOOM } from '../../config/viewer.js';

const PdfView = ({ uri, label, password, zoom, jump, onLoad, onPageChange, onError }) => {
  const pdf = useRef(null);
  const isLoaded = useRef(false);
  const [shownPage, setShownPage] = useState(jump.page);
  const [opening, setOpening] = useState({ zoom, page: jump.page });

  // A change to any prop makes the library read the file again and go to `page`. So that prop moves
  // only with the zoom, to where the reader is, and jumps go by command.
  if (opening.zoom !== zoom) setOpening({ zoom, page: shownPage });

  useEffect(() => {
    if (isLoaded.current) pdf.current.setPage(jump.page);
  }, [jump]);

  return (
    <Pdf
      ref={pdf}
      source={{ uri }}
      accessibilityLabel={label}
      password={password}
      page={opening.page}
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
      onPageChanged={(page) => {
        setShownPage(page);
        onPageChange(page);
      }}
      onError={({ message }) => onError({ needsPassword: /password/i.test(message) })}
    />
  );
};

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});

export default PdfView;
