// What a screen shows is the replica with the pending changes projected over it. A refusal therefore needs
// no rollback: the change is simply no longer projected.
import { createReplicaEditor, listDocuments } from '../replica';
import { catalogueProjections } from './catalogue';
import { countProjections } from './counts';
import { invoiceProjections } from './invoices';
import { masterDataProjections } from './masterData';
import { notificationProjections } from './notifications';
import { orderProjections } from './orders';
import { receiptProjections } from './receipts';
import { stockProjections } from './stock';
import { supplierProjections } from './suppliers';
import { transferProjections } from './transfers';

/**
 * Keyed by `entity/op`. A projection `(change, view)` reads and writes documents through `view`. It must
 * change nothing if the replica already holds its effect, and tolerate a missing document.
 */
const PROJECTIONS = {
  ...catalogueProjections,
  ...notificationProjections,
  ...orderProjections,
  ...masterDataProjections,
  ...stockProjections,
  ...transferProjections,
  ...receiptProjections,
  ...countProjections,
  ...supplierProjections,
  ...invoiceProjections,
};

/** Every document that a projection writes has `isPending`. */
export function projectChanges(collections, changes, { membership, organisation }) {
  const editor = createReplicaEditor(collections);
  const view = {
    membership,
    organisation,
    getDocument: editor.getDocument,
    listDocuments: (collection) => listDocuments(editor.getCollections(), collection),
    putDocument: (collection, document) => editor.putDocument(collection, { ...document, isPending: true }),
    removeDocument: editor.removeDocument,
  };
  for (const change of changes) {
    PROJECTIONS[`${change.entity}/${change.op}`]?.(change, view);
  }
  return editor.getCollections();
}
