import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

/** `preview.scan(data, type)` is one camera frame that shows a code. `preview.isCameraDenied` refuses permission. */
export function createFakeCamera(preview) {
  const listeners = new Set();
  preview.scan = (data, type = 'ean13') => listeners.forEach((listener) => listener({ data, type }));

  function Viewfinder({ isTorchOn, onScan }) {
    useEffect(() => {
      if (!onScan) return undefined;
      listeners.add(onScan);
      return () => listeners.delete(onScan);
    }, [onScan]);

    const backgroundImage = `radial-gradient(circle, ${isTorchOn ? '#7C8AA0' : '#3E4A60'}, #141E30)`;
    return (
      <View
        testID={onScan ? 'scanning-viewfinder' : undefined}
        style={[StyleSheet.absoluteFill, { backgroundImage }]}
      />
    );
  }

  const hasPermission = async () => !preview.isCameraDenied;
  return { Viewfinder, hasPermission, requestPermission: hasPermission };
}
