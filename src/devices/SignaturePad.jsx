import { useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

import { isSignature } from '../domain/signature';

// Removes the library's frame and buttons, which the screen draws itself.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

/**
 * A white pad that fills its parent. After each stroke, it calls `onChange(pngDataUrl)` if the strokes amount
 * to a signature. It calls `onChange(null)` when it has become blank. To clear it, change its `key`.
 */
export function SignaturePad({ penColor, onChange }) {
  const canvas = useRef(null);

  function readIfSigned(strokesJson) {
    if (isSignature(JSON.parse(strokesJson).flatMap((stroke) => stroke.points)))
      canvas.current?.readSignature();
  }

  return (
    <SignatureCanvas
      ref={canvas}
      penColor={penColor}
      minWidth={1}
      maxWidth={3}
      webStyle={WEB_STYLE}
      loadingOverlayProps={{ activityIndicatorProps: { color: penColor } }}
      onEnd={() => canvas.current?.getData()}
      onGetData={readIfSigned}
      onOK={onChange}
      // iOS can end the web view's process in the background, and the library then loads a blank pad.
      onLoadEnd={() => onChange(null)}
    />
  );
}
