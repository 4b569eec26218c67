import recording from './recording.json';
import { suggestMapping } from '../../src/domain/priceLists';

const { documents, responses } = recording;

const findByStatus = (collection, status) => documents[collection].find((entry) => entry.status === status);
const findById = (collection, id) => documents[collection].find((entry) => entry.id === id);
const getFirstItem = (path) => responses[`GET ${path}`].items[0];

const [organisation] = documents.organisations;
const [stockLevel] = documents.stockLevels;
const article = findById('articles', stockLevel.articleId);
const supplier = findById('suppliers', article.supplierId);
const shop = documents.suppliers.find((entry) => entry.ociUrl);
const [member] = documents.memberships;
const [location] = documents.locations;
const [costCentre] = documents.costCentres;
const [category] = documents.categories;
const [orderList] = documents.orderLists;
const [basket] = documents.shopBaskets;
const [numberRequest] = documents.customerNumberRequests;
const [writeOff] = documents.writeOffs;
const receipt = documents.goodsReceipts.at(-1);
const pendingOrder = findByStatus('orders', 'pending');
const sentOrder = findByStatus('orders', 'sent');
const receivedOrder = documents.orders.find((order) =>
  order.lines.some((line) => Number(line.receivedQty) > Number(line.invoicedQty)),
);
const transfer = findByStatus('transfers', 'requested');
const invoice = findByStatus('invoices', 'pending');
const openCount = findByStatus('inventoryCounts', 'counting');
const submittedCount = findByStatus('inventoryCounts', 'submitted');
const [signedCount] = responses['GET /reports/stock-variance'].counts;
const upload = responses['POST /price-list-imports'];
const [sheet] = upload.sheets;
const importSettings = {
  importId: upload.id,
  supplierId: shop.id,
  fileName: upload.fileName,
  sheetName: sheet.name,
  columns: suggestMapping(sheet.candidates),
};

/** The article that the test puts in the cart. */
export const CART_ARTICLE = article;

/** By route name: a text or field value that the screen shows, from the recording if it can, and its params. */
export const SCREEN_CASES = {
  Approvals: [invoice.supplierName],
  Article: [article.name, { articleId: article.id }],
  ArticleForm: [article.name, { articleId: article.id }],
  Articles: [article.name, { supplierId: supplier.id }],
  AuditLog: [getFirstItem('/audit-entries').subjectName],
  BarcodeCapture: [article.name, { article }],
  Branding: [organisation.name],
  Cart: [article.name],
  Catalogue: [supplier.name],
  CategoryForm: [category.name, { categoryId: category.id }],
  CostCentreForm: [costCentre.name, { costCentreId: costCentre.id }],
  Count: [openCount.locationName, { countId: openCount.id }],
  CountReview: [openCount.locationName, { countId: openCount.id }],
  Counts: [openCount.locationName],
  CountVariance: [
    getFirstItem('/reports/stock-variance-lines').name,
    { countId: signedCount.id, date: signedCount.date },
  ],
  CustomerNumberRequest: [
    findById('suppliers', numberRequest.supplierId).name,
    { requestId: numberRequest.id },
  ],
  CustomerNumbers: [supplier.name],
  Dashboard: [orderList.name],
  Deliveries: [sentOrder.supplierName],
  DeliveryScan: ['Type the'],
  EditConflicts: ['overwritten'],
  FillToPar: [findById('locations', stockLevel.locationId).name, { locationId: stockLevel.locationId }],
  GoodsReceipt: [receipt.lines[0].name, { receiptId: receipt.id }],
  Inbox: [sentOrder.number],
  Invoice: [invoice.number, { invoiceId: invoice.id }],
  InvoiceForm: [receivedOrder.supplierName, { orderIds: [receivedOrder.id] }],
  InvoiceOrders: [receivedOrder.supplierName],
  Invoices: [invoice.number],
  LabelPreview: ['1 label', { selection: [{ articleId: article.id, copyCount: 1 }] }],
  LabelPrint: [article.name, { articleIds: [article.id] }],
  LocationForm: [location.name, { locationId: location.id }],
  MasterData: ['Cost centres'],
  MemberForm: [member.displayName, { membershipId: member.id }],
  More: [organisation.name],
  Notifications: [documents.notifications[0].params.name],
  Order: [pendingOrder.lines[0].name, { orderId: pendingOrder.id }],
  OrderList: [orderList.name, { listId: orderList.id }],
  Orders: [pendingOrder.number],
  Passkeys: ['Passkeys'],
  PendingChanges: ['Pending changes'],
  People: [member.displayName],
  PriceChanges: [responses['GET /reports/price-changes'].changes[0].name],
  PriceListColumns: [upload.fileName, { upload }],
  PriceListImport: ['Recent imports', { supplierId: shop.id }],
  PriceListJob: [shop.name, { job: responses['POST /price-list-imports/{id}/start'] }],
  PriceListReview: ['Clotted cream', importSettings],
  Probe: ['probe'],
  PunchOutSettings: [responses['GET /suppliers/{id}/shop-login'].username, { supplierId: shop.id }],
  ReceiptScan: ['Scan an article', { orderId: sentOrder.id }],
  ReceiveGoods: [sentOrder.lines[0].name, { orderId: sentOrder.id }],
  RecordList: [supplier.name, { entity: 'supplier' }],
  Scan: ['Scan to buy'],
  ScanAndGo: [openCount.locationName, { countId: openCount.id }],
  Settings: [recording.email],
  Shop: [shop.name, { supplierId: shop.id }],
  ShopBasket: [basket.items[0].name, { basketId: basket.id }],
  SignOff: [submittedCount.locationName, { countId: submittedCount.id }],
  Stock: [article.name, { locationId: stockLevel.locationId }],
  StockLevel: [article.name, { articleId: article.id, locationId: stockLevel.locationId }],
  StockReports: [getFirstItem('/reports/stock-value').name],
  SubmissionResult: [pendingOrder.supplierName, { orderIds: [pendingOrder.id] }],
  SupplierForm: [supplier.name, { supplierId: supplier.id }],
  TemperatureLog: [getFirstItem('/temperature-readings').supplierName],
  Transactions: [getFirstItem('/transactions').number],
  Transfer: [transfer.lines[0].name, { transferId: transfer.id }],
  TransferForm: [location.name, { fromLocationId: location.id }],
  Transfers: [transfer.toLocationName],
  UnitForm: ['New unit'],
  WriteOff: [writeOff.lines[0].name, { writeOffId: writeOff.id }],
  WriteOffForm: [location.name, { locationId: location.id }],
};
