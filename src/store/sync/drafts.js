export const selectDraft = (state, key) => state.workspace.drafts[key];

/** Keeps work in progress across restarts. Shows `value` at once; `undefined` removes the draft. */
export const saveDraft =
  (key, value) =>
  (_dispatch, _getState, { workspace }) => {
    workspace.setState({ drafts: { ...workspace.getState().drafts, [key]: value } });
    return workspace.runExclusive('drafts', () =>
      value === undefined
        ? workspace.draftStorage.removeEntries([key])
        : workspace.draftStorage.writeEntries([[key, value]]),
    );
  };
