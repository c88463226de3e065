/** The `backButton` service. As on Android, the newest handler that returns true takes a press. */
export function createFakeBackButton() {
  const handlers = [];
  return {
    subscribe(onPress) {
      handlers.push(onPress);
      return () => handlers.splice(handlers.indexOf(onPress), 1);
    },
    pressButton: () => handlers.toReversed().some((onPress) => onPress()),
  };
}
