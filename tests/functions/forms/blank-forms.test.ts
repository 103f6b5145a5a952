import express from 'express';
import { createHash } from 'node:crypto';
import { createPaddedPdf } from '../../../dev/stand-ins/mail/padded-pdf';
import { LOOPBACK_HOST } from '../../../dev/ports';
import { startHttpServer } from '../../../dev/stand-ins/stand-in';
import { importFiles } from '../../support/forms-email';
import { startServer } from '../../support/server';

async function getFormBytes(server, code) {
  return (await server.http.get(`/forms/${code}`)).body;
}

describe('GET forms/:code', () => {
  it('serves the imported bytes', async () => {
    const [server, pdf] = await Promise.all([startServer(), createPaddedPdf()]);
    await importFiles(server, { 'cerfa-13750-07.pdf': pdf });
    expect(await getFormBytes(server, '13750')).toEqual(pdf);
  });

  it('serves a form that is larger than a Firestore document', async () => {
    const [server, pdf] = await Promise.all([startServer(), createPaddedPdf(2_000_000)]);
    await importFiles(server, { 'cerfa-13750-07.pdf': pdf });
    expect(pdf.equals(await getFormBytes(server, '13750'))).toBe(true);
  });

  it('exposes the version and SHA-256 in headers', async () => {
    const [server, pdf] = await Promise.all([startServer(), createPaddedPdf()]);
    await importFiles(server, { 'cerfa-13750-07.pdf': pdf });
    expect((await server.http.get('/forms/13750')).headers).toMatchObject({
      'content-type': 'application/pdf',
      'x-form-version': '07',
      'x-form-sha256': createHash('sha256').update(pdf).digest('hex'),
      'access-control-expose-headers': 'ETag, X-Form-Version, X-Form-Sha256',
    });
  });

  it('answers 304 to a matching ETag', async () => {
    const server = await startServer();
    await importFiles(server, { 'cerfa-13750-07.pdf': await createPaddedPdf() });
    const { headers } = await server.http.get('/forms/13750');
    await server.http.get('/forms/13750').set('If-None-Match', headers.etag).expect(304);
  });

  it('serves the new bytes right after a second import', async () => {
    const [server, pdf] = await Promise.all([startServer(), createPaddedPdf()]);
    await importFiles(server, { 'cerfa-13750-07.pdf': await createPaddedPdf(1_000_000) });
    await getFormBytes(server, '13750');
    await importFiles(server, { 'cerfa-13750-07.pdf': pdf });
    expect(await getFormBytes(server, '13750')).toEqual(pdf);
  });

  it('answers 404 for a form that is not stored', async () => {
    const { body } = await (await startServer()).http.get('/forms/13750').expect(404);
    expect(body.error.code).toBe('form_not_found');
  });

  it('answers 400 for a malformed code', async () => {
    const { body } = await (await startServer()).http.get('/forms/passport').expect(400);
    expect(body.error.field).toBe('code');
  });
});

describe('forms import DIRECTORY', () => {
  it('takes the version that the procedures name', async () => {
    const [server, pdf] = await Promise.all([startServer(), createPaddedPdf()]);
    await importFiles(server, {
      'cerfa-15776-01.pdf': await createPaddedPdf(),
      'cerfa-15776-02.pdf': pdf,
      'cerfa-15776-03.pdf': await createPaddedPdf(),
    });
    expect(await getFormBytes(server, '15776')).toEqual(pdf);
  });

  it('lists the files that it skips', async () => {
    const pdf = await createPaddedPdf();
    const files = { 'cerfa-15776-01.pdf': pdf, 'cerfa-15776-02.pdf': pdf, 'index.json': '{}' };
    const output = await importFiles(await startServer(), files);
    expect(output.match(/^Skipped [^:]+/gm)).toEqual([
      'Skipped cerfa-15776-01.pdf',
      'Skipped index.json',
    ]);
  });

  it('lists the forms that the directory lacks', async () => {
    const files = { 'cerfa-15776-02.pdf': await createPaddedPdf() };
    expect(await importFiles(await startServer(), files)).toContain('Missing 13750*07');
  });

  it('fails for a directory without any form', async () => {
    await expect(importFiles(await startServer(), {})).rejects.toThrow('holds none of');
  });

  it.each([
    ['a web page', async () => '<html>Maintenance</html>'],
    ['a truncated PDF', async () => (await createPaddedPdf(5000)).subarray(0, 3000)],
    ['a PDF header and trailer only', async () => '%PDF-1.7\n%%EOF'],
  ])('refuses %s', async (_name, createContent) => {
    const files = { 'cerfa-13750-07.pdf': await createContent() };
    await expect(importFiles(await startServer(), files)).rejects.toThrow(
      '13750*07: the file is not a complete PDF',
    );
  });

  it('keeps the stored PDF when its replacement is refused', async () => {
    const [server, pdf] = await Promise.all([startServer(), createPaddedPdf()]);
    await importFiles(server, { 'cerfa-13750-07.pdf': pdf });
    await importFiles(server, { 'cerfa-13750-07.pdf': 'corrupt' }).catch(() => undefined);
    expect(await getFormBytes(server, '13750')).toEqual(pdf);
  });

  it('imports the other forms when one is refused', async () => {
    const [server, pdf] = await Promise.all([startServer(), createPaddedPdf()]);
    const files = { 'cerfa-13750-07.pdf': 'corrupt', 'cerfa-15776-02.pdf': pdf };
    await importFiles(server, files).catch(() => undefined);
    expect(await getFormBytes(server, '15776')).toEqual(pdf);
  });
});

describe('forms import from FORM_SOURCE_URL', () => {
  let source;

  afterEach(() => source?.stop());

  async function startServerWithSource(handleRequest) {
    source = await startHttpServer(express().get('/gf/:filename', handleRequest), 0, LOOPBACK_HOST);
    return startServer({ FORM_SOURCE_URL: `http://${LOOPBACK_HOST}:${source.port}/gf/` });
  }

  it('downloads each form from cerfa_CODE.do', async () => {
    const [pdf, otherPdf] = await Promise.all([createPaddedPdf(), createPaddedPdf()]);
    const server = await startServerWithSource(({ params }, response) =>
      response.send(params.filename === 'cerfa_13750.do' ? pdf : otherPdf),
    );
    await server.runOperator('forms', 'import');
    expect(await getFormBytes(server, '13750')).toEqual(pdf);
  });

  it('refuses a download whose filename has another version', async () => {
    const pdf = await createPaddedPdf();
    const server = await startServerWithSource((_request, response) =>
      response.attachment('cerfa_13750-08.pdf').send(pdf),
    );
    await expect(server.runOperator('forms', 'import')).rejects.toThrow(
      'serves version 08; the procedures name 07',
    );
  });

  it('names the URL of a download whose connection closes', async () => {
    const server = await startServerWithSource((request) => request.socket.destroy());
    await expect(server.runOperator('forms', 'import')).rejects.toThrow(
      'cerfa_13750.do is unreachable',
    );
  });

  it('reports the status of a failed download', async () => {
    const server = await startServerWithSource((_request, response) => response.sendStatus(502));
    await expect(server.runOperator('forms', 'import')).rejects.toThrow('returned status 502');
  });

  it('lists a form that the source does not have', async () => {
    const server = await startServerWithSource((_request, response) => response.sendStatus(404));
    expect(await server.runOperator('forms', 'import')).toContain('Missing 13750*07');
  });

  it('names the setting when it is missing', async () => {
    await expect((await startServer()).runOperator('forms', 'import')).rejects.toThrow(
      'FORM_SOURCE_URL is not set',
    );
  });
});
