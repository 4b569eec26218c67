import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../i18n/format';
import { shareTableDocument } from '../store/printing';
import { selectOrganisation, selectTimeZone } from '../store/selectors';
import { shareCsv } from '../store/sharing';
import { createColors } from '../theme/colors';
import { PRINT_FONT_ASSETS } from '../theme/printFonts';
import { convertToLocalTime, getDatePart, getTimePart } from '../utils/dates';

/** Returns the thunk creators that share a file, and formats for files, which never say "Today". */
export function useDocumentExport() {
  const { t, i18n } = useTranslation();
  const { decimalSeparator, formatPattern } = useFormat();
  const brandColor = useSelector((state) => selectOrganisation(state).brandColor);
  const timeZone = useSelector(selectTimeZone);
  const formatFullDate = (date) => formatPattern(date, 'PP');

  return {
    formatFullDate,

    formatFullDateTime(instant) {
      const localTime = convertToLocalTime(instant, timeZone);
      return `${formatFullDate(getDatePart(localTime))}, ${getTimePart(localTime)}`;
    },

    /** 'yyyy-MM-dd HH:mm' in the hotel's time zone, which spreadsheets of every locale read as a time. */
    formatCsvTime: (instant) => (instant ? convertToLocalTime(instant, timeZone).replace('T', ' ') : ''),

    exportPdf: (fileTitle, document) =>
      shareTableDocument(document, {
        fileTitle,
        language: i18n.language,
        colors: createColors(brandColor, false),
        fontAssets: PRINT_FONT_ASSETS,
        formatPageNumber: (number, total) => t('downloads.pageNumber', { number, total }),
      }),

    /** `columns` are `[heading, getCell(item)]` pairs. */
    exportCsv: (fileTitle, columns, items) =>
      shareCsv(
        fileTitle,
        [
          columns.map(([heading]) => heading),
          ...items.map((item) => columns.map(([, getCell]) => getCell(item))),
        ],
        decimalSeparator,
      ),
  };
}
