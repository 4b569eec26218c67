import { useRef } from 'react';

import { isSignature } from '../../src/domain/signature';

const PIXEL_RATIO = 2;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' };

/** A canvas to sign on with the mouse. */
export function FakeSignaturePad({ penColor, onChange }) {
  const points = useRef([]);

  function addPoint({ currentTarget: canvas, nativeEvent: { offsetX: x, offsetY: y } }) {
    const context = canvas.getContext('2d');
    Object.assign(context, { strokeStyle: penColor, lineWidth: 5, lineCap: 'round', lineJoin: 'round' });
    context.lineTo(x * PIXEL_RATIO, y * PIXEL_RATIO);
    context.stroke();
    points.current.push({ x, y });
  }

  function beginStroke(event) {
    const canvas = event.currentTarget;
    if (points.current.length === 0) {
      Object.assign(canvas, {
        width: canvas.clientWidth * PIXEL_RATIO,
        height: canvas.clientHeight * PIXEL_RATIO,
      });
    }
    canvas.setPointerCapture(event.pointerId);
    canvas.getContext('2d').beginPath();
    addPoint(event);
  }

  return (
    <canvas
      data-testid="signature-pad"
      style={CANVAS_STYLE}
      onPointerDown={beginStroke}
      onPointerMove={(event) => event.currentTarget.hasPointerCapture(event.pointerId) && addPoint(event)}
      onPointerUp={(event) => isSignature(points.current) && onChange(event.currentTarget.toDataURL())}
    />
  );
}
