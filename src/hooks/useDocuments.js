import { useSelector } from 'react-redux';

import { hasRole } from '../domain/roles';
import { selectActiveDocuments, selectDocument, selectMembership } from '../store/selectors';

/** Undefined while the document has not arrived, so every caller must tolerate that. */
export function useDocument(collection, id) {
  return useSelector((state) => selectDocument(state, collection, id));
}

export function useActiveDocuments(collection) {
  return useSelector((state) => selectActiveDocuments(state, collection));
}

export function useHasRole(...roles) {
  return useSelector((state) => hasRole(selectMembership(state), ...roles));
}
