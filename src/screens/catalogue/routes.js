import { ArticleScreen } from './ArticleScreen';
import { CatalogueScreen } from './CatalogueScreen';
import { ScanScreen } from './ScanScreen';

export const catalogueRoutes = { Catalogue: CatalogueScreen, Article: ArticleScreen, Scan: ScanScreen };
