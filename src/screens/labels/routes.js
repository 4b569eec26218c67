import { LabelPreviewScreen } from './LabelPreviewScreen';
import { LabelPrintScreen } from './LabelPrintScreen';

export const labelRoutes = { LabelPrint: LabelPrintScreen, LabelPreview: LabelPreviewScreen };
