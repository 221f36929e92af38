const { text } = require('node:stream/consumers');
const tsx = require('tsx/cjs/api');

/** What a device's web view does for expo-print. The page can run no script and reach no address. */
async function renderPdf(html) {
  const { launchChromium } = tsx.require('./browser/chromium.ts', __filename);
  const context = await launchChromium({ javaScriptEnabled: false, offline: true });
  try {
    const page = await context.newPage();
    await page.route('**', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await context.close();
  }
}

async function respondWithPdf(request, response) {
  try {
    const pdf = await renderPdf(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** A page cannot convert HTML to a PDF file, so the browser's printing stand-in posts it here. */
function addPdfEndpoint(middleware) {
  return (request, response, next) =>
    request.method === 'POST' && request.url === '/pdf'
      ? respondWithPdf(request, response)
      : middleware(request, response, next);
}

module.exports = { addPdfEndpoint };
