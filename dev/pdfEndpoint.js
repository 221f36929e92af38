const { text } = require('node:stream/consumers');
const tsx = require('tsx/cjs/api');

async function respondWithPdf(request, response) {
  try {
    const { renderPdf } = tsx.require('./browser/chromium.ts', __filename);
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
