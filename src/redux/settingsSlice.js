import { createSlice } from "@reduxjs/toolkit";

const settingsSlice = createSlice({
  name: "settings",
  initialState: {},
  reducers: {
    mergeSettings: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const settingsReducer = settingsSlice.reducer;

/**
 * Returns whether the change was stored. It applies either way: a full disk must not prevent
 * leaving the intro or unlocking the map.
 */
export function changeSettings(changes) {
  return (dispatch, getState, { settingsStorage }) => {
    const isSaved = settingsStorage.saveSettings({ ...getState().settings, ...changes });
    dispatch(settingsSlice.actions.mergeSettings(changes));
    return isSaved;
  };
}

export function setGroupHidden(groupName, isHidden) {
  return (dispatch, getState) => {
    const { hiddenGroupNames } = getState().settings;
    if (hiddenGroupNames.includes(groupName) === isHidden) return;
    const otherNames = hiddenGroupNames.filter((name) => name !== groupName);
    dispatch(
      changeSettings({ hiddenGroupNames: isHidden ? [...otherNames, groupName] : otherNames }),
    );
  };
}
