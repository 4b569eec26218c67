import { useDocument } from './useDocuments';
import { useServerData } from './useServerData';

/** Returns `{ document, result }`. A document that is not in the replica is fetched from `<path>/<id>`. */
export function useDocumentOrFetch(collection, path, id) {
  const replicatedDocument = useDocument(collection, id);
  const result = useServerData(replicatedDocument ? null : `${path}/${id}`);
  return { document: replicatedDocument ?? result.data, result };
}
