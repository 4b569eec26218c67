import { ArticleFormScreen } from './ArticleFormScreen';
import { ArticlesScreen } from './ArticlesScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { BarcodeCaptureScreen } from './BarcodeCaptureScreen';
import { BrandingScreen } from './BrandingScreen';
import { EditConflictsScreen } from './EditConflictsScreen';
import { MasterDataScreen } from './MasterDataScreen';
import { MemberFormScreen } from './MemberFormScreen';
import { PeopleScreen, RecordListScreen } from './RecordListScreen';
import { restrictToAdmins } from './restrictToAdmins';
import {
  CategoryFormScreen,
  CostCentreFormScreen,
  LocationFormScreen,
  UnitFormScreen,
} from './SimpleFormScreens';
import { SupplierFormScreen } from './SupplierFormScreen';

const STACK_SCREENS = {
  Articles: ArticlesScreen,
  People: PeopleScreen,
  RecordList: RecordListScreen,
  ArticleForm: ArticleFormScreen,
  BarcodeCapture: BarcodeCaptureScreen,
  SupplierForm: SupplierFormScreen,
  CategoryForm: CategoryFormScreen,
  UnitForm: UnitFormScreen,
  CostCentreForm: CostCentreFormScreen,
  LocationForm: LocationFormScreen,
  MemberForm: MemberFormScreen,
  Branding: BrandingScreen,
  EditConflicts: EditConflictsScreen,
  AuditLog: AuditLogScreen,
};

export const masterDataRoutes = {
  MasterData: MasterDataScreen,
  ...Object.fromEntries(
    Object.entries(STACK_SCREENS).map(([name, screen]) => [name, restrictToAdmins(screen)]),
  ),
};
