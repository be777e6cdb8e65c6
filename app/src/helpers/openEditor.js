/** Edits the event `id`, starts a new one from the fields in `prefill`, or retries the item `refusalId`. */
export function openEditor(navigation, { id, prefill, refusalId } = {}) {
  navigation.navigate("EventEditor", {
    ...(id && { id }),
    ...(prefill && { prefill: JSON.stringify(prefill) }),
    ...(refusalId && { refusalId }),
  });
}

export default openEditor;
