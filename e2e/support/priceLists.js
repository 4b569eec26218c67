export async function openPriceListImport(phone) {
  await phone.openFromMore(phone.t('menu.masterData'));
  await phone.tapRow(phone.t('masterData.importPriceList'));
}

/** On the import's first step, picks a file that holds `content`, which is a string or a buffer. */
export async function choosePriceList(phone, content, name = 'prices.csv') {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(phone.t('priceLists.chooseFile')),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
