/** In-memory stand-in for services/device/links.js. It records calls and opens nothing. */
export function createFakeLinks() {
  const links = {
    openedUrls: [],
    systemSettingsOpenCount: 0,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
  };
  return links;
}
