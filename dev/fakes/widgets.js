/** `snapshot` is what the home screen would show. */
export function createFakeWidgets() {
  const widgets = {
    snapshot: null,
    async update(snapshot) {
      widgets.snapshot = snapshot;
    },
    clear: () => widgets.update(null),
  };
  return widgets;
}
