import { signInClient } from '../../dev/environment/apiClient';

/** Draws a sun as a PNG, so that the repository needs no image file. */
async function drawSampleImage(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 256, height: 256 });
    const context = Object.assign(canvas.getContext('2d'), {
      strokeStyle: '#E07B00',
      lineWidth: 16,
      lineCap: 'round',
    });
    context.translate(128, 128);
    context.arc(0, 0, 48, 0, 2 * Math.PI);
    for (let rayIndex = 0; rayIndex < 12; rayIndex += 1) {
      context.rotate(Math.PI / 6);
      context.moveTo(80, 0);
      context.lineTo(112, 0);
    }
    context.stroke();
    return canvas.toDataURL().split(',')[1];
  });
  return { name: 'sun.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };
}

/** Taps `buttonName`, and hands `file` to the picker that opens. */
export async function pickFile(phone, buttonName, file) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(buttonName)]);
  await chooser.setFiles(file);
}

export async function pickSampleImage(phone, rowName) {
  await phone.tapRow(rowName);
  await pickFile(phone, phone.t('files.choosePhoto'), await drawSampleImage(phone.page));
}

/** Opens one of the lists of Master data, from any tab. */
export async function openRecordList(phone, entity) {
  const name = phone.t('menu.masterData');
  if ((await phone.findControl(new RegExp(`^${name}`), 'tab').count()) > 0) await phone.openTab(name);
  else await phone.openFromMore(name);
  await phone.tapRow(phone.t(`masterData.entities.${entity}.title`));
}

/** Adds an admin through the client `admin`, and resolves to the new admin's client. */
export async function addSecondAdmin(server, admin) {
  const email = 'controller@group.example';
  await admin.post('/memberships', {
    email,
    displayName: 'Controller',
    roles: ['admin'],
    approvalLimit: '0',
  });
  return signInClient(server, email);
}

/** Sends `article` with `fields` replaced, as a full edit. */
export function updateArticle(client, article, fields) {
  const { id, orgId, revision, updatedAt, prices, barcodes, barcodePieceCounts, ...editableFields } = article;
  return client.put(`/articles/${id}`, { ...editableFields, ...fields });
}
