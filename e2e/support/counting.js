// Above the app's minimum absence between two presentations of one code.
const ABSENCE_MILLISECONDS = 1000;

/** Shows the camera a code once, after it has been out of view. */
export async function presentCode(phone, code) {
  await phone.page.waitForTimeout(ABSENCE_MILLISECONDS);
  await phone.scan(code);
}

export async function drawSignature(phone) {
  const { mouse } = phone.page;
  const pad = phone.page.getByTestId('signature-pad');
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await mouse.move(x + width * 0.15, y + height * 0.7);
  await mouse.down();
  for (let step = 1; step <= 40; step += 1) {
    const amplitude = 0.08 + 0.4 * Math.exp(-step / 12);
    await mouse.move(
      x + width * (0.15 + step * 0.016 + 0.03 * Math.sin(step * 0.7)),
      y + height * (0.62 - amplitude * (1 - Math.cos(step * 0.7)) * 0.7),
    );
  }
  await mouse.up();
}
