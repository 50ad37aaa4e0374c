const { PREVIEW_URL } = require('./settings');

/** Requests the preview's bundle once, so that no test waits for Metro's first build. */
module.exports = async () => {
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview does not bundle: ${body.slice(0, 2000)}`);
};
